import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pointer from 'lucide-react-native/icons/pointer';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {IconTile} from '../controls/icon_tile';
import {useServices} from '../hooks/use_services';

const TILE_SIZE = 40;

const GALLERY_STEPS = [
  {icon: Pointer, textKey: 'widgets.stepHold'},
  {icon: LayoutGrid, textKey: 'widgets.stepOpenGallery'},
  {icon: SquarePlus, textKey: 'widgets.stepAddWidget'},
];

const LAUNCHER_STEPS = [
  {icon: Pointer, textKey: 'widgets.stepHold'},
  {icon: LayoutGrid, textKey: 'widgets.stepOpenLauncherList'},
  {icon: SquarePlus, textKey: 'widgets.stepDragWidget'},
];

/** The steps that add a widget in iOS's gallery or an Android launcher. */
export function WidgetGuide({style}) {
  const {widgetStorage} = useServices();
  const {t} = useTranslation();
  const steps = widgetStorage.hasSystemPicker ? GALLERY_STEPS : LAUNCHER_STEPS;

  return (
    <View style={[styles.steps, style]}>
      {steps.map(({icon, textKey}) => (
        <View key={textKey} style={styles.step}>
          <IconTile icon={icon} size={TILE_SIZE} />
          <AppText variant="secondary" style={styles.text}>
            {t(textKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {gap: SPACING.md},
  step: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
