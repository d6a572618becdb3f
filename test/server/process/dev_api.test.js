import {createSyncApi} from '../../../src/api/SyncApi';
import {spawnScript} from '../support/server_process';
import {waitUntil} from '../support/wait_until';

const OUTPUT_PATTERN = /Dev API: (\S+) .*\nTest login: (\S+) \/ (\S+)\n/;

let script;

beforeAll(async () => {
  script = spawnScript('dev/api/main.mjs', {PORT: 0, DATABASE_URL: ''});
  await waitUntil(() => OUTPUT_PATTERN.test(script.getOutput()));
});

afterAll(() => {
  script.child.kill();
  return script.completion;
});

it('accepts the login that it prints', async () => {
  const [, url, email, password] = script.getOutput().match(OUTPUT_PATTERN);

  const session = await createSyncApi(url).signIn({email, password});

  expect(session.email).toBe(email);
});
