import {resetRequestSchema} from '@paperpin/protocol/auth_schema';
import {useTranslation} from 'react-i18next';

import {PaperStack} from '../controls/paper_stack';
import {TextButton} from '../controls/text_button';
import {useStore} from '../hooks/use_store';
import {AccountForm} from './account_form';
import {EmailField} from './email_field';
import {useAccountForm} from './use_account_form';

/** `onContinue` receives `{email}` once the user can enter a code. */
export function ResetRequestForm({email, onContinue}) {
  const {account} = useStore();
  const {t} = useTranslation();
  const form = useAccountForm({
    schema: resetRequestSchema,
    defaultValues: {email},
    sendRequest: account.requestPasswordReset,
    onSuccess: onContinue,
  });

  return (
    <AccountForm
      form={form}
      illustration={
        <PaperStack
          themeIds={['notebook', 'kraft', 'blueprint']}
          text={t('account.resetNote')}
        />
      }
      title={t('account.resetTitle')}
      message={t('account.resetMessage')}
      submitLabel={t('account.sendCode')}
      footer={
        <TextButton
          label={t('account.haveCode')}
          onPress={form.handleSubmit(onContinue)}
        />
      }>
      <EmailField form={form} />
    </AccountForm>
  );
}
