import {createApp} from '../../server/src/http/app.js';
import {applyMigrations} from '../../server/src/postgres/migrations.js';
import {createPostgresRepository} from '../../server/src/postgres/repository.js';
import {runCommand} from '../../server/src/run_command.js';
import {
  parseSettings,
  serverSettingsSchema,
} from '../../server/src/settings.js';
import {createMemoryRepository} from '../../test/fakes/memory_repository/index.js';

const TEST_LOGIN = {email: 'dev@example.com', password: 'paperpin-dev'};

const settingsSchema = serverSettingsSchema
  .pick({DATABASE_URL: true, PORT: true, AUTH_RATE_LIMIT: true})
  .partial({DATABASE_URL: true});

const consoleMailer = {
  async sendMail({to, subject, text}) {
    console.log(`To: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};

async function createRepository(databaseUrl) {
  if (!databaseUrl) {
    return createMemoryRepository();
  }
  await applyMigrations(databaseUrl);
  return createPostgresRepository(databaseUrl);
}

async function startDevApi() {
  const settings = parseSettings(settingsSchema, process.env);
  const app = createApp({
    repository: await createRepository(settings.DATABASE_URL),
    mailer: consoleMailer,
    authRateLimit: settings.AUTH_RATE_LIMIT,
    logger: {level: 'warn'},
  });
  // Answers 409 if an earlier run created the account in PostgreSQL.
  await app.inject({method: 'POST', url: '/auth/signup', body: TEST_LOGIN});
  const url = await app.listen({host: '127.0.0.1', port: settings.PORT});

  const storageName = settings.DATABASE_URL ? 'PostgreSQL' : 'in memory';
  console.log(`Dev API: ${url} (${storageName})`);
  console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
}

await runCommand(startDevApi);
