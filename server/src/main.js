import {SECOND_MS} from './durations.js';
import {createApp} from './http/app.js';
import {createSmtpMailer} from './mail/smtp_mailer.js';
import {applyMigrations} from './postgres/migrations.js';
import {createPostgresRepository} from './postgres/repository.js';
import {runCommand} from './run_command.js';
import {parseSettings, serverSettingsSchema} from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

/** The process exits once open requests and queued mail have completed. */
function stopServer(app, signal) {
  app.log.info({signal}, 'shutting down');
  const timer = setTimeout(() => {
    app.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  timer.unref();
  return app.close();
}

async function startServer() {
  const settings = parseSettings(serverSettingsSchema, process.env);
  await applyMigrations(settings.DATABASE_URL);

  const app = createApp({
    repository: createPostgresRepository(settings.DATABASE_URL),
    mailer: createSmtpMailer({
      smtpUrl: settings.SMTP_URL,
      mailFrom: settings.MAIL_FROM,
    }),
    authRateLimit: settings.AUTH_RATE_LIMIT,
    trustedProxies: settings.TRUSTED_PROXIES,
    logger: {level: settings.LOG_LEVEL},
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => stopServer(app, signal));
  }
  await app.listen({host: settings.HOST, port: settings.PORT});
}

await runCommand(startServer);
