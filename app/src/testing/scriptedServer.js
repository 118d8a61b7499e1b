import { once } from 'node:events';
import { createServer } from 'node:http';

const running = [];

afterEach(() => {
  for (const server of running.splice(0)) server.close().closeAllConnections();
});

/**
 * A loopback server for replies that the real one will not give on demand. `reply` gets `{ method, path, token,
 * text }` and resolves to `[status, body, contentType]`, or to null to drop the connection.
 */
export const startScriptedServer = async (reply) => {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = {
      method: incoming.method,
      path: incoming.url.replace('/api/v1', ''),
      token: incoming.headers.authorization?.replace('Bearer ', ''),
      text: Buffer.concat(await incoming.toArray()).toString(),
    };
    requests.push(request);
    const answer = await reply(request);
    if (!answer) return incoming.socket.destroy();
    const [status, body, contentType = 'application/json'] = answer;
    outgoing.writeHead(status, { 'content-type': contentType });
    outgoing.end(typeof body === 'object' ? JSON.stringify(body) : body);
  });
  running.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
};
