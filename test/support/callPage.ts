// Bundled into a bare page, where it joins a room with the browser's own WebRTC.
import { io } from 'socket.io-client';
import { joinCall } from '@/core/calls/call';
import { browserMedia } from '@/dev/standIns/browserMedia';
import { signallingOver } from '@/test/support/signalling';

const connections = [];

function createConnection(settings) {
  connections.push(browserMedia.createConnection(settings));
  return connections.at(-1);
}

/** Chromium also gathers the machine's other addresses. This puts loopback at an end of every path. */
function loopbackOnly({ ask, ...rest }) {
  const isElsewhere = ({ content }) =>
    content?.candidate && !/ (127\.0\.0\.1|::1) /.test(content.candidate);
  return {
    ...rest,
    ask: async (event, payload) => (isElsewhere(payload) ? null : ask(event, payload)),
  };
}

window.join = ({ token, room }) => {
  const socket = io({ auth: { token }, transports: ['websocket'] });
  socket.once('connect', () =>
    joinCall({
      room,
      media: { ...browserMedia, createConnection },
      signalling: loopbackOnly(signallingOver(socket)),
      startsMuted: false,
      onChange: (state) => (window.state = state),
    }),
  );
};

window.framesReceived = async () => {
  const reports = await Promise.all(connections.map((connection) => connection.getStats()));
  return reports
    .flatMap((report) => [...report.values()])
    .reduce((sum, { framesDecoded = 0 }) => sum + framesDecoded, 0);
};

window.directions = () =>
  connections.flatMap((connection) =>
    connection.getTransceivers().map(({ currentDirection }) => currentDirection),
  );
