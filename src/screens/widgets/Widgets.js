import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CellGroup} from '../../components/cells/cell_group';
import {IllustratedHeading} from '../../components/controls/illustrated_heading';
import {PaperStack} from '../../components/controls/paper_stack';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {useServices} from '../../components/hooks/use_services';
import {useStore} from '../../components/hooks/use_store';
import {WidgetBindingCell} from '../../components/widgets/widget_binding_cell';
import {WidgetGuide} from '../../components/widgets/widget_guide';
import {WidgetLimitBanner} from '../../components/widgets/widget_limit_banner';
import {SPACING} from '../../theme/metrics';

const THEME_IDS = ['airmail', 'classic', 'cherry_blossom'];

export const WidgetsScreen = observer(function WidgetsScreen({navigation}) {
  const {widgets} = useStore();
  const {toast} = useServices();
  const {t} = useTranslation();
  const hasLockedWidget = widgets.widgetIds.some(widgets.isWidgetLocked);

  useEffect(() => {
    widgets.refreshWidgets();
  }, [widgets]);

  async function handleBindingPress({widgetId, noteId}) {
    if (!hasLockedWidget) {
      navigation.navigate('Editor', {noteId});
    } else if (!(await widgets.activateWidget(widgetId))) {
      toast.showToast(t('widgets.saveFailed'));
    }
  }

  return (
    <ScrollScreen>
      {widgets.bindings.length === 0 ? (
        <IllustratedHeading
          illustration={<PaperStack themeIds={THEME_IDS} icon={LayoutGrid} />}
          title={t('widgets.noWidgetsTitle')}
          message={t('widgets.noWidgetsMessage')}
        />
      ) : (
        <CellGroup
          title={t('widgets.onHomeScreen')}
          footer={hasLockedWidget && t('widgets.chooseActiveHint')}>
          <View style={styles.bindings}>
            {widgets.bindings.map(binding => (
              <WidgetBindingCell
                key={binding.widgetId}
                binding={binding}
                isSelectable={hasLockedWidget}
                onPress={() => handleBindingPress(binding)}
              />
            ))}
          </View>
        </CellGroup>
      )}
      {widgets.isAtWidgetLimit && (
        <WidgetLimitBanner
          onOpenPremium={() => navigation.navigate('Premium')}
        />
      )}
      <CellGroup title={t('widgets.guideTitle')}>
        <WidgetGuide style={styles.guide} />
      </CellGroup>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  bindings: {paddingVertical: SPACING.xs},
  guide: {padding: SPACING.lg},
});
