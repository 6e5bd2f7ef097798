import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The wire between a test phone and its API, which a test can cut. */
export async function startLink(apiUrl) {
  const sockets = new Set();
  let isCut = false;
  let loseReplyTo;

  const relay = createServer((phone) => {
    if (isCut) return phone.destroy();
    const api = connect(new URL(apiUrl).port, '127.0.0.1');
    let isReplyLost = false;
    for (const [socket, other] of [
      [phone, api],
      [api, phone],
    ]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => other.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        other.end();
      });
    }
    phone.on('data', (bytes) => {
      if (loseReplyTo && bytes.includes(loseReplyTo)) {
        isReplyLost = true;
        loseReplyTo = undefined;
      }
      api.write(bytes);
    });
    api.on('data', (bytes) => (isReplyLost ? phone.destroy() : phone.write(bytes)));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    /** As a load balancer does: new connections go to another instance. */
    moveTo(otherUrl) {
      apiUrl = otherUrl;
    },
    restore() {
      isCut = false;
    },
    /** The server gets the next request that starts so, such as "POST /v1/entries", and its answer is lost. */
    loseNextReplyTo(request) {
      loseReplyTo = request;
    },
    close() {
      cut();
      relay.close();
    },
  };
}
