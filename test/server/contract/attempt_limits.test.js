import {MINUTE_MS} from '../../../server/src/durations';
import {describeContract} from '../support/suite_setup';
import {createCredentials} from '../support/test_server';

// Source addresses of injected requests; no socket is opened.
const FAILING_ADDRESS = '192.0.2.1';
const OWNER_ADDRESS = '198.51.100.1';

function repeatRequest(count, sendRequest) {
  return Promise.all(
    Array.from({length: count}, (_, index) => sendRequest(index)),
  );
}

describeContract(api => {
  let account;

  beforeEach(async () => {
    account = await api.createAccount();
  });

  function failSignIns(count, getAddress = () => FAILING_ADDRESS) {
    const credentials = {email: account.email, password: 'incorrect'};
    return repeatRequest(count, index =>
      api.signIn(credentials, getAddress(index)),
    );
  }

  it.each([
    [200, 9],
    [429, 10],
  ])('answers %i after %i failures from its address', async (status, count) => {
    await failSignIns(count);

    expect(await api.signIn(account, FAILING_ADDRESS)).toMatchObject({status});
  });

  it('states the remaining wait in Retry-After', async () => {
    await failSignIns(10);
    api.advanceClock(5 * MINUTE_MS);

    const {headers} = await api.signIn(account, FAILING_ADDRESS);

    expect(headers['retry-after']).toBe('600');
  });

  it('does not extend the wait for refused attempts', async () => {
    await failSignIns(10);
    api.advanceClock(14 * MINUTE_MS);
    await failSignIns(10);
    api.advanceClock(MINUTE_MS);

    expect(await api.signIn(account, FAILING_ADDRESS)).toMatchObject({
      status: 200,
    });
  });

  it.each([
    ['IPv4 address', () => FAILING_ADDRESS],
    ['IPv6 subnet', index => `2001:db8::${index}`],
  ])(
    'admits the owner after 150 failures from one %s',
    async (_, getAddress) => {
      await failSignIns(150, getAddress);

      expect(await api.signIn(account, OWNER_ADDRESS)).toMatchObject({
        status: 200,
      });
    },
  );

  describe('after 100 failures from different addresses', () => {
    beforeEach(() => failSignIns(100, index => `192.0.2.${index}`));

    it('refuses a further address', async () => {
      expect(await api.signIn(account, OWNER_ADDRESS)).toMatchObject({
        status: 429,
      });
    });

    it('admits the owner after a password reset', async () => {
      const {email, password} = account;
      const code = await api.requestResetCode(email);
      await api.sendRequest('POST /auth/reset/confirm', {
        body: {email, code, password},
      });

      expect(await api.signIn(account, OWNER_ADDRESS)).toMatchObject({
        status: 200,
      });
    });
  });

  it('limits password attempts on account deletion', async () => {
    const options = {token: account.token, body: {password: 'incorrect'}};
    const deleteAccount = () => api.sendRequest('DELETE /account', options);
    await repeatRequest(10, deleteAccount);

    expect(await deleteAccount()).toMatchObject({status: 429});
  });

  it.each([
    ['with', () => account],
    ['without', createCredentials],
  ])(
    'refuses the fifth reset of an address %s an account',
    async (_, getCredentials) => {
      const {email} = getCredentials();
      const requestReset = () =>
        api.sendRequest('POST /auth/reset', {body: {email}});
      await repeatRequest(4, requestReset);

      expect(await requestReset()).toMatchObject({status: 429});
    },
  );
});
