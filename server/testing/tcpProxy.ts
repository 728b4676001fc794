import { once } from 'node:events';
import net from 'node:net';

/** `reset` drops every connection; `stall` keeps connections open and forwards nothing. */
type ProxyMode = 'forward' | 'reset' | 'stall';

/** Starts a loopback proxy to the PostgreSQL server of `databaseUrl`, to simulate outages. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<net.Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: net.Socket, destination: net.Socket) {
    sockets.add(source);
    source.on('data', chunk => mode === 'forward' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    if (mode === 'reset') {
      sockets.forEach(socket => socket.destroy());
    }
  }

  const server = net.createServer(client => {
    if (mode === 'reset') {
      client.destroy();
      return;
    }
    const upstream = net.connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as net.AddressInfo).port}`;

  return {
    url: url.href,
    setMode,
    close: async () => {
      setMode('reset');
      await once(server.close(), 'close');
    },
  };
}
