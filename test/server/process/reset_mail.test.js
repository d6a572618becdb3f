import {createSyncApi} from '../../../src/api/SyncApi';
import {setUpTestServer} from '../support/suite_setup';
import {createCredentials} from '../support/test_server';

const server = setUpTestServer();

async function requestMail({language, ...overrides}) {
  const syncApi = createSyncApi(server.url);
  const {email} = await syncApi.signUp({...createCredentials(), ...overrides});
  await syncApi.requestPasswordReset({email, language});
  return server.waitForMail(email);
}

it.each([
  ['en', 'Your Paperpin reset code', /\d{8}\s+The code works once/],
  ['ko', 'Paperpin 비밀번호 재설정 코드', /\d{8}\s+코드는 15분 동안/],
  ['ja', 'Paperpin パスワード再設定コード', /\d{8}\s+コードは15分間/],
  ['zh-Hans', 'Paperpin 密码重置验证码', /\d{8}\s+验证码 15 分钟内有效/],
  ['zh-Hant', 'Paperpin 密碼重設驗證碼', /\d{8}\s+驗證碼 15 分鐘內有效/],
])('delivers the code in %s', async (language, subject, textPattern) => {
  expect(await requestMail({language})).toMatchObject({
    subject,
    text: expect.stringMatching(textPattern),
  });
});

it.each([undefined, 'fr', 'constructor'])(
  'uses English for the language %s',
  async language => {
    const {subject} = await requestMail({language});

    expect(subject).toBe('Your Paperpin reset code');
  },
);

it('addresses the envelope from MAIL_FROM to the account only', async () => {
  expect(await requestMail({email: "owner's+notes@example.com"})).toMatchObject(
    {
      sender: 'no-reply@example.com',
      recipients: ["owner's+notes@example.com"],
    },
  );
});
