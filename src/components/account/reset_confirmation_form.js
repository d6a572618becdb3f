import {resetConfirmationSchema} from '@paperpin/protocol/auth_schema';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PaperStack} from '../controls/paper_stack';
import {TextButton} from '../controls/text_button';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {AccountForm} from './account_form';
import {CodeField} from './code_field';
import {PasswordField} from './password_field';
import {useAccountForm} from './use_account_form';
import {useReturnToSettings} from './use_return_to_settings';

export function ResetConfirmationForm({email, onChangeEmail}) {
  const {account} = useStore();
  const {toast} = useServices();
  const {t} = useTranslation();
  const [isResending, setIsResending] = useState(false);
  const returnToSettings = useReturnToSettings();
  const form = useAccountForm({
    schema: resetConfirmationSchema,
    defaultValues: {email, code: '', password: ''},
    sendRequest: account.confirmPasswordReset,
    onSuccess() {
      toast.showToast(t('account.passwordChanged'));
      returnToSettings();
    },
  });

  async function resendCode() {
    setIsResending(true);
    const {error} = await account.requestPasswordReset({email});
    setIsResending(false);
    form.setRequestError(error);
    if (!error) {
      form.resetField('code');
      toast.showToast(t('account.codeResent'));
    }
  }

  return (
    <AccountForm
      form={form}
      illustration={
        <PaperStack
          themeIds={['classic', 'airmail', 'cherry_blossom']}
          text={t('account.codeNote')}
        />
      }
      title={t('account.codeTitle')}
      message={t('account.codeMessage', {email})}
      submitLabel={t('account.setPassword')}
      footer={
        <>
          <TextButton
            label={t('account.resendCode')}
            isBusy={isResending}
            onPress={resendCode}
          />
          <TextButton
            label={t('account.changeEmail')}
            onPress={onChangeEmail}
          />
        </>
      }>
      <CodeField form={form} nextFieldName="password" />
      <PasswordField form={form} label={t('account.newPassword')} isNew />
    </AccountForm>
  );
}
