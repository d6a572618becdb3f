/* eslint-env jest */
import {createPostgresRepository} from '../../../server/src/postgres/repository';
import {createMemoryRepository} from '../../fakes/memory_repository';
import {createTestApi} from './test_api';
import {startTestServer} from './test_server';

/** Returns an object that holds a running test server during this file. */
export function setUpTestServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  afterAll(() => server.stop?.());
  return server;
}

function describeRepository(name, createRepository, defineTests) {
  describe(name, () => {
    const api = {};
    beforeEach(() => {
      const repository = createRepository();
      Object.assign(api, createTestApi({repository}), {repository});
    });
    afterEach(() => api.close());
    defineTests(api);
  });
}

/** Runs the tests that `defineTests(api)` defines on both repositories. */
export function describeContract(defineTests) {
  // Starting the server migrates its database.
  const server = setUpTestServer();
  const createRepository = () =>
    createPostgresRepository(server.settings.DATABASE_URL);

  describeRepository('in memory', createMemoryRepository, defineTests);
  describeRepository('on PostgreSQL', createRepository, defineTests);
}
