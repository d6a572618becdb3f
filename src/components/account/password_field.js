import {MIN_PASSWORD_LENGTH} from '@paperpin/protocol/auth_schema';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {IconButton} from '../controls/icon_button';
import {
  getCurrentPasswordMessage,
  getNewPasswordMessage,
} from './error_messages';
import {TextField} from './text_field';

// The default keyboard would compose CJK text, which secure entry cannot type.
const VISIBLE_KEYBOARD_TYPE = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});

/** `isNew` makes password managers suggest a password rather than fill one. */
export function PasswordField({form, label, isNew = false, ...inputProps}) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const purposeProps = isNew
    ? {
        autoComplete: 'new-password',
        getErrorMessage: getNewPasswordMessage,
        hint: t('account.passwordHint', {minLength: MIN_PASSWORD_LENGTH}),
      }
    : {
        autoComplete: 'current-password',
        getErrorMessage: getCurrentPasswordMessage,
      };

  return (
    <TextField
      form={form}
      name="password"
      label={label}
      secureTextEntry={!isVisible}
      keyboardType={isVisible ? VISIBLE_KEYBOARD_TYPE : 'default'}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={
            isVisible ? t('account.hidePassword') : t('account.showPassword')
          }
          color="secondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...purposeProps}
      {...inputProps}
    />
  );
}
