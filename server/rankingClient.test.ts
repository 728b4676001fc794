import { once } from 'node:events';
import http from 'node:http';
import { RankingRefusal } from '../src/domain/ranking';
import { createRankingClient } from '../src/services/rankingClient';

let server;

async function startStubServer(handleRequest) {
  server = http.createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it.each([
  ['sends no response', () => {}],
  ['never ends the body', (_request, response) => response.write('{')],
])('times out when the server %s', async (_description, handleRequest) => {
  const client = createRankingClient(await startStubServer(handleRequest), 100);
  await expect(client.createPlayer('Ada')).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it.each([
  [200, '<html>Sign in to this network</html>'],
  [404, '<html>Not found</html>'],
  [404, '{"code":"unknown_route","message":"No such route"}'],
  [503, '{"code":"unavailable","message":"PostgreSQL is unavailable"}'],
])(
  'takes status %i with body %s for neither success nor refusal',
  async (status, body) => {
    const url = await startStubServer((_request, response) =>
      response.writeHead(status).end(body),
    );
    await expect(
      createRankingClient(url).deletePlayer('id'),
    ).rejects.not.toBeInstanceOf(RankingRefusal);
  },
);

it('keeps the path prefix of the base URL', async () => {
  const paths = [];
  const url = await startStubServer((request, response) => {
    paths.push(request.url);
    response.writeHead(204).end();
  });
  await createRankingClient(`${url}/api/`).deletePlayer('id');
  expect(paths).toEqual(['/api/players/id']);
});
