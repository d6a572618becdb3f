import {RESET_CODE_LIFETIME_MINUTES} from '@paperpin/protocol/auth_schema';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getCodeMessage} from './error_messages';
import {TextField} from './text_field';

/** It has no maxLength, which would truncate a code pasted with spaces. */
export function CodeField({form, nextFieldName}) {
  const {t} = useTranslation();

  return (
    <TextField
      form={form}
      name="code"
      nextFieldName={nextFieldName}
      label={t('account.code')}
      hint={t('account.codeHint', {minutes: RESET_CODE_LIFETIME_MINUTES})}
      getErrorMessage={getCodeMessage}
      keyboardType="number-pad"
      // The iOS number pad has no return key, so it gets a toolbar button.
      inputAccessoryViewButtonLabel={t('account.next')}
      autoComplete="one-time-code"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {fontWeight: '600', fontVariant: ['tabular-nums'], letterSpacing: 4},
});
