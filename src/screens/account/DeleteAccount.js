import {accountDeletionSchema} from '@paperpin/protocol/auth_schema';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {AccountForm} from '../../components/account/account_form';
import {PasswordField} from '../../components/account/password_field';
import {useAccountForm} from '../../components/account/use_account_form';
import {useReturnToSettings} from '../../components/account/use_return_to_settings';
import {PaperStack} from '../../components/controls/paper_stack';
import {TextButton} from '../../components/controls/text_button';
import {useServices} from '../../components/hooks/use_services';
import {useStore} from '../../components/hooks/use_store';

export const DeleteAccountScreen = observer(function DeleteAccountScreen({
  navigation,
}) {
  const {account} = useStore();
  const {toast} = useServices();
  const {t} = useTranslation();
  // Deletion clears account.email while this screen is still visible.
  const [email] = useState(account.email);
  const returnToSettings = useReturnToSettings();
  const form = useAccountForm({
    schema: accountDeletionSchema,
    defaultValues: {password: ''},
    sendRequest: account.deleteAccount,
    onSuccess() {
      toast.showToast(t('account.deleted'));
      returnToSettings();
    },
  });

  useEffect(() => {
    if (account.isSessionExpired) {
      navigation.replace('SignIn');
    }
  }, [account.isSessionExpired, navigation]);

  return (
    <AccountForm
      form={form}
      illustration={
        <PaperStack
          themeIds={['receipt', 'hanji', 'kraft']}
          text={t('account.deleteNote')}
        />
      }
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage', {email})}
      submitLabel={t('account.delete')}
      submitVariant="danger"
      footer={
        <TextButton
          label={t('account.keepAccount')}
          onPress={returnToSettings}
        />
      }>
      <PasswordField
        form={form}
        label={t('account.password')}
        // Only the button submits, because a deletion is irreversible.
        returnKeyType="done"
        onSubmitEditing={() => Keyboard.dismiss()}
      />
    </AccountForm>
  );
});
