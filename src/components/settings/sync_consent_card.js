import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {TextButton} from '../controls/text_button';
import {useStore} from '../hooks/use_store';

/** Not a dialog: dismissing one by accident would count as an answer. */
export const SyncConsentCard = observer(function SyncConsentCard() {
  const {account, sync} = useStore();
  const colors = useColors();
  const {t} = useTranslation();
  const count = sync.localOnlyCount;

  return (
    <View
      aria-live="polite"
      style={[styles.card, {backgroundColor: colors.accentTint}]}>
      <AppText role="heading" variant="bodyStrong">
        {t('sync.consentTitle', {count})}
      </AppText>
      <AppText variant="secondary" style={styles.message}>
        {t('sync.consentMessage', {count, email: account.email})}
      </AppText>
      <Button
        icon={CloudUpload}
        label={t('sync.upload')}
        onPress={() => sync.resolveUploadConsent(true)}
      />
      <TextButton
        label={t('sync.keepOnDevice')}
        onPress={() => sync.resolveUploadConsent(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    margin: SPACING.sm,
    marginTop: 0,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  message: {marginBottom: SPACING.md},
});
