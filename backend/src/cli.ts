import { readSettings, StartupError } from './config/settings';
import { startServer, type RunningServer } from './server';

function announce({ url, ctx }: RunningServer): void {
  if (ctx.settings.production) return ctx.log.info({ url }, 'ready');
  console.log(`Local Plans is ready at ${url}/app`);
}

try {
  const server = await startServer(readSettings(process.env));
  // The job queue leaves some of its own queries unawaited, and a database restart must not end the process.
  process.on('unhandledRejection', (err) => server.ctx.log.error({ err }, 'background work failed'));

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
  announce(server);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
