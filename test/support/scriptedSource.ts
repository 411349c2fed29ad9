import { once } from 'node:events';
import express from 'express';
import { onTestFinished, vi } from 'vitest';

/** For one test, points a source's setting at a server of the test's own. Gives its requests. */
export async function scriptSource(settingName, answer) {
  const requests = [];
  const server = express()
    .use((request, response) => {
      requests.push(request);
      answer(request, response, requests.length);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  vi.stubEnv(settingName, `http://127.0.0.1:${server.address().port}/`);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    server.close().closeAllConnections();
  });
  return requests;
}

/** Ways in which any source fails, by name. */
export const SOURCE_FAULTS = Object.entries({
  'an error': (_, response) => response.sendStatus(500),
  'an HTML 403': (_, response) => response.status(403).send('<html>Forbidden</html>'),
  'a web page': (_, response) => response.send('<html><body>Just a moment…</body></html>'),
  'another shape': (_, response) => response.json({ message: 'moved' }),
  'a cut connection': (request) => request.socket.destroy(),
  'an oversize body': (_, response) => response.send(Buffer.alloc(3 * 1024 * 1024, ' ')),
});
