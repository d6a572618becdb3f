import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '@paperpin/protocol/auth_schema';

import {MINUTE_MS, SECOND_MS} from '../../utils/durations';

// `errorType` is a zod issue code or a server error code.

export function getEmailMessage(t, errorType) {
  return errorType === 'email_taken'
    ? t('account.emailTaken')
    : t('account.emailInvalid');
}

export function getCurrentPasswordMessage(t, errorType) {
  return errorType === 'too_small'
    ? t('account.passwordRequired')
    : t('account.passwordIncorrect');
}

export function getNewPasswordMessage(t, errorType) {
  return errorType === 'too_big'
    ? t('account.passwordTooLong', {maxLength: MAX_PASSWORD_LENGTH})
    : t('account.passwordTooShort', {minLength: MIN_PASSWORD_LENGTH});
}

export function getCodeMessage(t, errorType) {
  return errorType === 'invalid_reset_code'
    ? t('account.codeIncorrect')
    : t('account.codeIncomplete', {digitCount: RESET_CODE_LENGTH});
}

export function getRequestMessage(t, {status, code, retryAfterSeconds}) {
  if (status === undefined) {
    return t('account.unreachable');
  }
  if (code === 'invalid_credentials') {
    return t('account.credentialsIncorrect');
  }
  if (code === 'rate_limited') {
    const count = Math.ceil((retryAfterSeconds * SECOND_MS) / MINUTE_MS);
    return t('account.rateLimited', {count});
  }
  return t('account.serverError');
}
