import {signInSchema} from '@paperpin/protocol/auth_schema';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {AccountForm} from '../../components/account/account_form';
import {EmailField} from '../../components/account/email_field';
import {PasswordField} from '../../components/account/password_field';
import {useAccountForm} from '../../components/account/use_account_form';
import {useReturnToSettings} from '../../components/account/use_return_to_settings';
import {PaperStack} from '../../components/controls/paper_stack';
import {TextButton} from '../../components/controls/text_button';
import {useStore} from '../../components/hooks/use_store';

export const SignInScreen = observer(function SignInScreen({
  navigation,
  route,
}) {
  const {account} = useStore();
  const {t} = useTranslation();
  const returnToSettings = useReturnToSettings();
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: {email: account.email ?? '', password: ''},
    sendRequest: account.signIn,
    onSuccess: returnToSettings,
  });
  const {setValue} = form;

  // SignUp passes back the address that was typed there.
  useEffect(() => {
    if (route.params?.email) {
      setValue('email', route.params.email);
    }
  }, [route.params, setValue]);

  function openScreen(routeName) {
    navigation.navigate(routeName, {email: form.getValues('email')});
  }

  return (
    <AccountForm
      form={form}
      illustration={
        <PaperStack
          themeIds={['airmail', 'classic', 'cherry_blossom']}
          text={t('account.signInNote')}
        />
      }
      title={t('account.signInTitle')}
      message={
        account.isSessionExpired
          ? t('account.sessionExpired')
          : t('account.signInMessage')
      }
      submitLabel={t('account.signIn')}
      footer={
        <>
          <TextButton
            label={t('account.openSignUp')}
            onPress={() => openScreen('SignUp')}
          />
          <TextButton
            label={t('account.forgotPassword')}
            onPress={() => openScreen('ResetPassword')}
          />
        </>
      }>
      <EmailField form={form} nextFieldName="password" />
      <PasswordField form={form} label={t('account.password')} />
    </AccountForm>
  );
});
