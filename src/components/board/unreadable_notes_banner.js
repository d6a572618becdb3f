import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {Banner} from '../controls/banner';
import {useStore} from '../hooks/use_store';

export const UnreadableNotesBanner = observer(function UnreadableNotesBanner() {
  const {notes} = useStore();
  const {t} = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);

  if (notes.unreadableCount === 0 || isDismissed) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      message={t('board.unreadable', {count: notes.unreadableCount})}
      actionLabel={t('common.close')}
      onAction={() => setIsDismissed(true)}
      style={styles.banner}
    />
  );
});

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginVertical: SPACING.xs},
});
