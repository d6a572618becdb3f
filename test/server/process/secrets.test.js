import {createSyncApi} from '../../../src/api/SyncApi';
import {setUpTestServer} from '../support/suite_setup';
import {queryDatabase} from '../support/test_database';
import {createCredentials} from '../support/test_server';
import {waitUntil} from '../support/wait_until';
import {buildWireNote} from '../support/wire_notes';

const server = setUpTestServer();
const secrets = {...createCredentials(), title: 'Confidential title'};
let syncApi;

beforeAll(async () => {
  const {email, title} = secrets;
  syncApi = createSyncApi(server.url);
  const {token} = await syncApi.signUp(secrets);
  await syncApi.requestPasswordReset({email});
  const code = await server.waitForResetCode(email);
  Object.assign(secrets, {token, code});

  await Promise.allSettled([
    syncApi.uploadNotes(token, [buildWireNote({title})]),
    syncApi.uploadNotes(token, [buildWireNote({title, x: title})]),
    syncApi.confirmPasswordReset({email, code, password: 'short'}),
  ]);
  await syncApi.fetchNotes(token, 0);
  await waitUntil(() => server.getOutput().includes('/notes?since=0'));
});

function readTable(tableName) {
  return queryDatabase(server.settings.DATABASE_URL, `TABLE ${tableName}`);
}

it.each(['email', 'password', 'token', 'code', 'title'])(
  'keeps the %s out of the log',
  name => {
    expect(server.getOutput()).not.toContain(secrets[name]);
  },
);

it.each([
  ['password', 'accounts'],
  ['token', 'sessions'],
  ['code', 'reset_codes'],
])('keeps the plain %s out of %s', async (name, tableName) => {
  const [row] = await readTable(tableName);

  expect(JSON.stringify(row)).not.toContain(secrets[name]);
});

it('hashes passwords with Argon2id', async () => {
  const [account] = await readTable('accounts');

  expect(account.password_hash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
});

it.each(['accounts', 'sessions', 'notes'])(
  'erases a deleted account from %s',
  async tableName => {
    const credentials = createCredentials();
    const {token, userId} = await syncApi.signUp(credentials);
    await syncApi.uploadNotes(token, [buildWireNote()]);

    await syncApi.deleteAccount(token, credentials.password);

    const rows = await readTable(tableName);
    expect(rows.map(row => row.user_id)).not.toContain(userId);
  },
);
