import { parseConfig } from './config';
import { createServer } from './createServer';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const app = await createServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Requests in progress finish; the process exits when the listener and the pool have closed.
    process.once(signal, async () => {
      app.log.info({ signal }, 'Shutting down');
      await app.close();
    });
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  const cause = error.cause instanceof Error ? ` (${error.cause.message})` : '';
  console.error(`The ranking server did not start. ${error.message}${cause}`);
  process.exitCode = 1;
});
