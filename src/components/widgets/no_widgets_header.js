import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {PaperIllustration} from './paper_illustration';

export function NoWidgetsHeader() {
  const {t} = useTranslation();

  return (
    <View style={styles.header}>
      <PaperIllustration icon={ListChecks} />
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
  header: {alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xl},
  title: {marginTop: SPACING.lg, textAlign: 'center'},
  message: {paddingHorizontal: SPACING.xl, textAlign: 'center'},
});
