import { startPreviewServer } from '../../scripts/preview/previewServer';

/** Serves the exported preview, unless PREVIEW_URL names a running dev server. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
