import {
  MAX_BLOCK_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '@paperpin/protocol/note_limits';
import Info from 'lucide-react-native/icons/info';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {Banner} from '../controls/banner';
import {useStore} from '../hooks/use_store';

const MESSAGES = {
  titleLength: {key: 'editor.titleTooLong', limit: MAX_TITLE_LENGTH},
  textLength: {key: 'editor.textTooLong', limit: MAX_TEXT_LENGTH},
  blockCount: {key: 'editor.tooManyLines', limit: MAX_BLOCK_COUNT},
  runCount: {key: 'editor.tooMuchFormatting'},
};

export const LimitBanner = observer(function LimitBanner() {
  const {editor} = useStore();
  const {t} = useTranslation();

  if (editor.exceededLimit === null) {
    return null;
  }
  const {key, limit} = MESSAGES[editor.exceededLimit];
  return (
    <Banner
      icon={Info}
      message={t(key, {limit})}
      actionLabel={t('common.close')}
      onAction={() => editor.clearExceededLimit()}
      style={styles.banner}
    />
  );
});

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginTop: SPACING.xs},
});
