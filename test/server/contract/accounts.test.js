import {describeContract} from '../support/suite_setup';
import {createCredentials} from '../support/test_server';
import {buildWireNote} from '../support/wire_notes';

describeContract(api => {
  function signUp(overrides) {
    const body = {...createCredentials(), ...overrides};
    return api.sendRequest('POST /auth/signup', {body});
  }

  function deleteAccount({token, password}) {
    return api.sendRequest('DELETE /account', {token, body: {password}});
  }

  describe('POST /auth/signup', () => {
    it('returns a session for the normalised address', async () => {
      const {body} = await signUp({email: '  Owner@Example.COM '});

      expect(body).toEqual({
        token: expect.stringMatching(/^[\w-]{43}$/),
        userId: expect.any(String),
        email: 'owner@example.com',
      });
    });

    it('creates one account for concurrent requests', async () => {
      const {email} = createCredentials();

      const replies = await Promise.all([
        signUp({email}),
        signUp({email: email.toUpperCase()}),
      ]);

      expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    });

    it.each([
      ['7 characters', 'a'.repeat(7), 400],
      ['8 characters', 'a'.repeat(8), 200],
      ['128 emoji', '🔑'.repeat(128), 200],
      ['129 characters', 'a'.repeat(129), 400],
    ])('checks the length of a password of %s', async (_, password, status) => {
      expect(await signUp({password})).toMatchObject({status});
    });

    it.each([
      ['no domain', 'owner'],
      ['two recipients', 'a@example.com,b@example.com'],
      ['a comma in its local part', 'a,b@example.com'],
      ['a full-width comma', 'a，b@example.com'],
      ['a display name', 'A <a@example.com>'],
      ['a header', 'a@example.com\r\nBcc: b@example.com'],
      ['NUL', 'a\0@example.com'],
      ['255 characters', `${'a'.repeat(243)}@example.com`],
      ['the type array', ['a@example.com']],
    ])('refuses an address with %s', async (_, email) => {
      expect(await signUp({email})).toMatchObject({
        status: 400,
        body: {field: 'email'},
      });
    });
  });

  describe('POST /auth/login', () => {
    it('returns the same userId as sign-up', async () => {
      const account = await api.createAccount();

      const {body} = await api.signIn(account);

      expect(body.userId).toBe(account.userId);
    });

    it('accepts the password in another Unicode normalisation', async () => {
      const password = '비밀번호 café';
      const {email} = await api.createAccount({password});

      const {status} = await api.signIn({
        email,
        password: password.normalize('NFD'),
      });

      expect(status).toBe(200);
    });

    it.each([
      ['in case', 'PASSWORD\0one'],
      ['after NUL', 'password\0two'],
      ['by a trailing space', 'password\0one '],
    ])('refuses a password that differs %s', async (_, password) => {
      const {email} = await api.createAccount({password: 'password\0one'});

      expect(await api.signIn({email, password})).toMatchObject({status: 401});
    });

    it('answers an unknown address like an incorrect password', async () => {
      const {email} = await api.createAccount();

      const known = await api.signIn({email, password: 'incorrect'});
      const unknown = await api.signIn(createCredentials());

      expect(unknown.body).toEqual(known.body);
    });

    it('creates no session for a password that was just replaced', async () => {
      const {userId} = await api.createAccount();

      const isCreated = await api.repository.insertSession({
        tokenDigest: 'digest',
        userId,
        passwordHash: 'previous hash',
      });

      expect(isCreated).toBe(false);
    });
  });

  describe('POST /auth/logout', () => {
    it('revokes its token', async () => {
      const {token, getNotes} = await api.createAccount();

      await api.sendRequest('POST /auth/logout', {token});

      expect(await getNotes()).toMatchObject({status: 401});
    });

    it.each(['application/json', 'application/x-www-form-urlencoded'])(
      'accepts an empty %s body',
      async contentType => {
        const {token} = await api.createAccount();
        const headers = {'content-type': contentType};

        const reply = await api.sendRequest('POST /auth/logout', {
          token,
          headers,
        });

        expect(reply.status).toBe(204);
      },
    );

    it('keeps the other sessions', async () => {
      const account = await api.createAccount();
      const {body} = await api.signIn(account);

      await api.sendRequest('POST /auth/logout', {token: body.token});

      expect(await account.getNotes()).toMatchObject({status: 200});
    });
  });

  describe('DELETE /account', () => {
    it('answers 403 to an incorrect password', async () => {
      const {token} = await api.createAccount();

      const reply = await deleteAccount({token, password: 'incorrect'});

      expect(reply).toMatchObject({status: 403, body: {field: 'password'}});
    });

    it('revokes the sessions', async () => {
      const account = await api.createAccount();

      await deleteAccount(account);

      expect(await account.getNotes()).toMatchObject({status: 401});
    });

    it('frees the address for an empty account', async () => {
      const account = await api.createAccount();
      await account.putNote(buildWireNote());
      await deleteAccount(account);

      const {getNotes} = await api.createAccount({email: account.email});

      expect((await getNotes()).body.notes).toEqual([]);
    });
  });
});
