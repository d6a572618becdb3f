import {createPostgresRepository} from './postgres/repository.js';
import {runCommand} from './run_command.js';
import {databaseSettingsSchema, parseSettings} from './settings.js';

/** After a database restore, makes every device upload its notes again. */
async function rotateSyncEpochs() {
  const {DATABASE_URL} = parseSettings(databaseSettingsSchema, process.env);
  const repository = createPostgresRepository(DATABASE_URL);
  const accountCount = await repository.rotateSyncEpochs();
  await repository.close();
  console.log(`Accounts with a new syncEpoch: ${accountCount}`);
}

await runCommand(rotateSyncEpochs);
