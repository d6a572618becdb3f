import {useTranslation} from 'react-i18next';

import {getEmailMessage} from './error_messages';
import {TextField} from './text_field';

export function EmailField({form, nextFieldName}) {
  const {t} = useTranslation();

  return (
    <TextField
      form={form}
      name="email"
      nextFieldName={nextFieldName}
      label={t('account.email')}
      getErrorMessage={getEmailMessage}
      keyboardType="email-address"
      autoComplete="email"
      // iOS pairs a saved password with a username field only.
      textContentType="username"
    />
  );
}
