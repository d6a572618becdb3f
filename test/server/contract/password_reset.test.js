import {MINUTE_MS} from '../../../server/src/durations';
import {describeContract} from '../support/suite_setup';
import {createCredentials} from '../support/test_server';

const NEW_PASSWORD = 'second password';

function getIncorrectCode(code) {
  return code === '00000000' ? '11111111' : '00000000';
}

describeContract(api => {
  let account;
  let code;

  beforeEach(async () => {
    account = await api.createAccount();
    code = await api.requestResetCode(account.email);
  });

  function confirmReset(overrides) {
    const body = {
      email: account.email,
      code,
      password: NEW_PASSWORD,
      ...overrides,
    };
    return api.sendRequest('POST /auth/reset/confirm', {body});
  }

  function requestReset({email}) {
    return api.sendRequest('POST /auth/reset', {body: {email}});
  }

  describe('POST /auth/reset', () => {
    it('answers 204 for an address without an account', async () => {
      expect(await requestReset(createCredentials())).toMatchObject({
        status: 204,
      });
    });

    it('sends no mail to an address without an account', async () => {
      await requestReset(createCredentials());

      expect(await api.readMails()).toMatchObject([{to: account.email}]);
    });

    it('invalidates the previous code', async () => {
      await requestReset(account);

      expect(await confirmReset()).toMatchObject({status: 400});
    });
  });

  describe('POST /auth/reset/confirm', () => {
    it('returns a valid session', async () => {
      const {body} = await confirmReset();

      const reply = await api.sendRequest('GET /notes', {token: body.token});

      expect(reply.status).toBe(200);
    });

    it('sets the new password', async () => {
      await confirmReset();

      const reply = await api.signIn({...account, password: NEW_PASSWORD});

      expect(reply.status).toBe(200);
    });

    it('invalidates the previous password', async () => {
      await confirmReset();

      expect(await api.signIn(account)).toMatchObject({status: 401});
    });

    it('revokes the other sessions', async () => {
      await confirmReset();

      expect(await account.getNotes()).toMatchObject({status: 401});
    });

    it('accepts a code once under concurrent requests', async () => {
      const replies = await Promise.all([confirmReset(), confirmReset()]);

      expect(replies.map(reply => reply.status).sort()).toEqual([200, 400]);
    });

    it.each([
      [200, 14],
      [400, 15],
    ])('answers %i after %i minutes', async (status, minutes) => {
      api.advanceClock(minutes * MINUTE_MS);

      expect(await confirmReset()).toMatchObject({status});
    });

    it.each([
      [200, 4],
      [400, 5],
    ])('answers %i after %i incorrect codes', async (status, attemptCount) => {
      const sendIncorrectCode = () =>
        confirmReset({code: getIncorrectCode(code)});
      await Promise.all(Array.from({length: attemptCount}, sendIncorrectCode));

      expect(await confirmReset()).toMatchObject({status});
    });

    it('keeps the code when the new password is too short', async () => {
      await confirmReset({password: 'short'});

      expect(await confirmReset()).toMatchObject({status: 200});
    });

    it('refuses the code of another account', async () => {
      const {email} = await api.createAccount();
      await api.requestResetCode(email);

      expect(await confirmReset({email})).toMatchObject({
        status: 400,
        body: {field: 'code'},
      });
    });

    it('answers an unknown address like an incorrect code', async () => {
      const known = await confirmReset({code: getIncorrectCode(code)});
      const unknown = await confirmReset({email: createCredentials().email});

      expect(unknown.body).toEqual(known.body);
    });
  });

  describe('cleanup', () => {
    it.each([
      ['keeps a valid code', Date.UTC(2027, 0, 1, 0, 14), 200],
      ['deletes an expired code', Date.UTC(2027, 0, 1, 0, 15), 400],
    ])('%s', async (_, cleanupTime, status) => {
      await api.repository.deleteExpiredRows(cleanupTime);

      expect(await confirmReset()).toMatchObject({status});
    });
  });
});
