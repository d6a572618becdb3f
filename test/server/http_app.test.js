import {createMemoryRepository} from '../fakes/memory_repository';
import {createTestApi} from './support/test_api';

let api;

afterEach(() => api.close());

function createLoggingApi(appOptions) {
  const logLines = [];
  const stream = {write: line => logLines.push(line)};
  const testApi = createTestApi({logger: {stream}, ...appOptions});
  return {...testApi, getLog: () => logLines.join('')};
}

describe('the per-address rate limit', () => {
  function sendAuthRequest(route, forwardedAddress = '192.0.2.1') {
    const headers = {'x-forwarded-for': forwardedAddress};
    return api.sendRequest(route, {headers, body: {}});
  }

  it.each([
    'POST /auth/login',
    'POST /auth/signup',
    'POST /auth/reset',
    'POST /auth/reset/confirm',
    'DELETE /account',
  ])('is shared with %s', async route => {
    api = createTestApi({authRateLimit: 1});
    await sendAuthRequest('POST /auth/login');

    expect(await sendAuthRequest(route)).toMatchObject({
      status: 429,
      body: {code: 'rate_limited', retryAfterSeconds: expect.any(Number)},
    });
  });

  it('does not apply to notes', async () => {
    api = createTestApi({authRateLimit: 1});
    const account = await api.createAccount();

    expect(await account.getNotes()).toMatchObject({status: 200});
  });

  it.each([
    ['ignores X-Forwarded-For by default', undefined, 429],
    ['reads X-Forwarded-For from a trusted proxy', ['127.0.0.1'], 400],
  ])('%s', async (_, trustedProxies, status) => {
    api = createTestApi({authRateLimit: 1, trustedProxies});
    await sendAuthRequest('POST /auth/login', '192.0.2.1');

    const reply = await sendAuthRequest('POST /auth/login', '192.0.2.2');

    expect(reply.status).toBe(status);
  });
});

describe('a reset request', () => {
  async function requestReset(sendMail) {
    api = createLoggingApi({mailer: {sendMail}});
    const {email} = await api.createAccount();
    return api.sendRequest('POST /auth/reset', {body: {email}});
  }

  it('is answered before its mail is delivered', async () => {
    let completeDelivery;
    const delivery = new Promise(resolve => {
      completeDelivery = resolve;
    });

    const {status} = await requestReset(() => delivery);
    completeDelivery();

    expect(status).toBe(204);
  });

  it('logs a failed delivery', async () => {
    await requestReset(() => Promise.reject(new Error('Recipient refused')));
    await api.close();

    expect(api.getLog()).toContain('mail delivery failed');
  });
});

describe('an unexpected error', () => {
  beforeEach(() => {
    const error = Object.assign(new Error('Query failed'), {
      detail: 'row text',
    });
    const checkHealth = () => Promise.reject(error);
    api = createLoggingApi({
      repository: {...createMemoryRepository(), checkHealth},
    });
  });

  it('is hidden from the client', async () => {
    const {body} = await api.sendRequest('GET /health');

    expect(body).toEqual({
      code: 'internal_error',
      message: 'Internal server error',
    });
  });

  it('is logged without row values', async () => {
    await api.sendRequest('GET /health');

    expect(api.getLog()).toContain('Query failed');
    expect(api.getLog()).not.toContain('row text');
  });
});

it('forbids caching of notes', async () => {
  api = createTestApi();
  const account = await api.createAccount();

  const {headers} = await account.getNotes();

  expect(headers['cache-control']).toBe('no-store');
});
