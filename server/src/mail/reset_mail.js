import {RESET_CODE_LIFETIME_MINUTES as MINUTES} from '@paperpin/protocol/auth_schema';

const TEXTS_BY_LANGUAGE = {
  en: {
    subject: 'Your Paperpin reset code',
    instruction: 'Enter this code in Paperpin to choose a new password:',
    expiry: `The code works once and expires in ${MINUTES} minutes.`,
    disclaimer:
      'If you didn’t ask for it, ignore this email. Your password hasn’t changed.',
  },
  ko: {
    subject: 'Paperpin 비밀번호 재설정 코드',
    instruction: 'Paperpin에 아래 코드를 입력하고 새 비밀번호를 설정하세요.',
    expiry: `코드는 ${MINUTES}분 동안 한 번만 사용할 수 있어요.`,
    disclaimer:
      '요청한 적이 없다면 이 메일을 무시하세요. 비밀번호는 바뀌지 않았어요.',
  },
  ja: {
    subject: 'Paperpin パスワード再設定コード',
    instruction:
      'Paperpinで次のコードを入力し、新しいパスワードを設定してください。',
    expiry: `コードは${MINUTES}分間、1回のみ有効です。`,
    disclaimer:
      'お心当たりがない場合は、このメールを破棄してください。パスワードは変更されていません。',
  },
  'zh-Hans': {
    subject: 'Paperpin 密码重置验证码',
    instruction: '请在 Paperpin 中输入以下验证码并设置新密码：',
    expiry: `验证码 ${MINUTES} 分钟内有效，仅可使用一次。`,
    disclaimer: '如非本人操作，请忽略此邮件。你的密码并未更改。',
  },
  'zh-Hant': {
    subject: 'Paperpin 密碼重設驗證碼',
    instruction: '請在 Paperpin 中輸入以下驗證碼並設定新密碼：',
    expiry: `驗證碼 ${MINUTES} 分鐘內有效，僅能使用一次。`,
    disclaimer: '如果不是你本人操作，請忽略這封郵件。你的密碼並未變更。',
  },
};

/** An absent or unsupported `language` selects English. */
export function createResetMail({email, code, language}) {
  const texts = Object.hasOwn(TEXTS_BY_LANGUAGE, language)
    ? TEXTS_BY_LANGUAGE[language]
    : TEXTS_BY_LANGUAGE.en;
  const paragraphs = [texts.instruction, code, texts.expiry, texts.disclaimer];
  return {to: email, subject: texts.subject, text: paragraphs.join('\n\n')};
}
