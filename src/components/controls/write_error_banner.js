import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {useStore} from '../hooks/use_store';
import {Banner} from './banner';

export const WriteErrorBanner = observer(function WriteErrorBanner() {
  const {notes} = useStore();
  const {t} = useTranslation();

  if (!notes.hasWriteError) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={t('common.writeFailed')}
      actionLabel={t('common.retry')}
      onAction={() => notes.flushWrites()}
      style={styles.banner}
    />
  );
});

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginVertical: SPACING.xs},
});
