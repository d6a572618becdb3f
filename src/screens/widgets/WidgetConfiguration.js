import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/controls/app_text';
import {IconButton} from '../../components/controls/icon_button';
import {useServices} from '../../components/hooks/use_services';
import {WidgetConfigurationContent} from '../../components/widgets/widget_configuration_content';
import {useColors} from '../../theme/colors';
import {SIZES, SPACING} from '../../theme/metrics';

export function WidgetConfigurationScreen({widgetId, width, height}) {
  const {widgetStorage} = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation();

  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, backgroundColor: colors.board},
      ]}>
      <View style={styles.header}>
        <IconButton
          icon={X}
          label={t('common.cancel')}
          onPress={() => widgetStorage.cancelConfiguration()}
        />
        <AppText
          role="heading"
          variant="bodyStrong"
          isCompact
          style={styles.title}>
          {t('widgets.emptyTitle')}
        </AppText>
      </View>
      <WidgetConfigurationContent widget={{widgetId, width, height}} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  title: {flex: 1, marginRight: SIZES.target, textAlign: 'center'},
});
