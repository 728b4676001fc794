import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export const PREVIEW_DIRECTORY = 'build/preview';

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves an exported preview on a free loopback port. Unknown paths get the app's page. */
export async function startPreviewServer(
  directory: string = PREVIEW_DIRECTORY,
): Promise<PreviewServer> {
  const server = createServer(
    sirv(directory, { single: true, ignores: false }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    close: () => {
      server.closeAllConnections();
      server.close();
    },
  };
}
