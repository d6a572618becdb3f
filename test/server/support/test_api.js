import {createApp} from '../../../server/src/http/app';
import {createMemoryRepository} from '../../fakes/memory_repository';
import {getResetCode} from './smtp_listener';
import {createCredentials} from './test_server';

const UNREACHED_RATE_LIMIT = 100000;

/** The Fastify app in this process, with a manual clock and recorded mail. */
export function createTestApi(appOptions) {
  const mails = [];
  let now = Date.UTC(2027, 0, 1);
  const app = createApp({
    repository: createMemoryRepository(),
    mailer: {sendMail: async mail => mails.push(mail)},
    clock: {now: () => now},
    authRateLimit: UNREACHED_RATE_LIMIT,
    ...appOptions,
  });

  /** `route` is a method and a URL, such as 'GET /health'. */
  async function sendRequest(route, {token, headers, ...options} = {}) {
    const [method, url] = route.split(' ');
    const response = await app.inject({
      method,
      url,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
      ...options,
    });
    const body = response.body ? response.json() : null;
    return {status: response.statusCode, headers: response.headers, body};
  }

  async function readMails() {
    await new Promise(setImmediate);
    return mails;
  }

  return {
    sendRequest,
    readMails,
    close: () => app.close(),

    advanceClock(durationMs) {
      now += durationMs;
    },

    signIn({email, password}, remoteAddress) {
      return sendRequest('POST /auth/login', {
        body: {email, password},
        remoteAddress,
      });
    },

    async requestResetCode(email) {
      await sendRequest('POST /auth/reset', {body: {email}});
      return getResetCode((await readMails()).at(-1));
    },

    /** Signs up. The result sends note requests as that account. */
    async createAccount(overrides) {
      const credentials = {...createCredentials(), ...overrides};
      const {body} = await sendRequest('POST /auth/signup', {
        body: credentials,
      });
      const {token} = body;
      return {
        ...credentials,
        ...body,
        getNotes: (since = 0) =>
          sendRequest(`GET /notes?since=${since}`, {token}),
        putNote: note =>
          sendRequest(`PUT /notes/${note.id}`, {token, body: note}),
        putNotes: notes => sendRequest('PUT /notes', {token, body: {notes}}),
      };
    },
  };
}
