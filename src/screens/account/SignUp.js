import {signUpSchema} from '@paperpin/protocol/auth_schema';
import {useTranslation} from 'react-i18next';

import {AccountForm} from '../../components/account/account_form';
import {EmailField} from '../../components/account/email_field';
import {PasswordField} from '../../components/account/password_field';
import {useAccountForm} from '../../components/account/use_account_form';
import {useReturnToSettings} from '../../components/account/use_return_to_settings';
import {PaperStack} from '../../components/controls/paper_stack';
import {TextButton} from '../../components/controls/text_button';
import {useStore} from '../../components/hooks/use_store';

export function SignUpScreen({navigation, route}) {
  const {account} = useStore();
  const {t} = useTranslation();
  const returnToSettings = useReturnToSettings();
  const form = useAccountForm({
    schema: signUpSchema,
    defaultValues: {email: route.params?.email ?? '', password: ''},
    sendRequest: account.signUp,
    onSuccess: returnToSettings,
  });

  function openSignIn() {
    navigation.popTo('SignIn', {email: form.getValues('email')});
  }

  return (
    <AccountForm
      form={form}
      illustration={
        <PaperStack
          themeIds={['saekdong', 'cherry_blossom', 'classic']}
          text={t('account.signUpNote')}
        />
      }
      title={t('account.signUpTitle')}
      message={t('account.signUpMessage')}
      submitLabel={t('account.signUp')}
      footer={
        <TextButton label={t('account.openSignIn')} onPress={openSignIn} />
      }>
      <EmailField form={form} nextFieldName="password" />
      <PasswordField form={form} label={t('account.password')} isNew />
    </AccountForm>
  );
}
