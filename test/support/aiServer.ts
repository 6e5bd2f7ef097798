import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const json = (body) => (response) =>
  response.setHeader('content-type', 'application/json').end(JSON.stringify(body));

export const completion = (content) =>
  json({ choices: [{ message: { role: 'assistant', content } }] });

/** Call at the top of a test file. A local AI server that does what `respond` says. */
export function setUpAiServer() {
  const ai = {};
  const http = createServer(async (request, response) => {
    ai.requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    ai.respond(response, request);
  });

  beforeAll(async () => {
    await once(http.listen(0, '127.0.0.1'), 'listening');
    ai.url = `http://127.0.0.1:${http.address().port}/v1`;
  });

  beforeEach(() => {
    ai.requests = [];
  });

  afterAll(() => {
    http.closeAllConnections();
    http.close();
  });

  return ai;
}
