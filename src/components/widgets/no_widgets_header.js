import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {PaperStack} from '../board/paper_stack';
import {AppText} from '../controls/app_text';

const THEME_IDS = ['airmail', 'classic', 'cherry_blossom'];

export function NoWidgetsHeader() {
  const {t} = useTranslation();

  return (
    <View style={styles.header}>
      <PaperStack themeIds={THEME_IDS} icon={LayoutGrid} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {t('widgets.noWidgetsTitle')}
      </AppText>
      <AppText variant="secondary" color="secondary" style={styles.message}>
        {t('widgets.noWidgetsMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg},
  title: {marginTop: SPACING.lg, textAlign: 'center'},
  message: {paddingHorizontal: SPACING.xl, textAlign: 'center'},
});
