import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Palette from 'lucide-react-native/icons/palette';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../../theme/colors';
import {SIZES, SPACING} from '../../theme/metrics';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/use_store';
import {SHEET_IDS} from '../sheets/sheet_ids';
import {openNoteSheet} from './editor_commands';
import {FormatButtons} from './format_buttons';

// A narrower window fits seven targets; Style is also a tab of the Theme sheet.
const MIN_STYLE_BUTTON_WINDOW_WIDTH = 360;

export const EditorToolbar = observer(function EditorToolbar() {
  const {editor} = useStore();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const {t} = useTranslation();
  const hasReminder = Boolean(editor.note?.reminderId);

  return (
    <KeyboardStickyView
      offset={{opened: insets.bottom}}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          borderColor: colors.border,
          backgroundColor: colors.surface,
        },
      ]}>
      <View role="toolbar" style={styles.buttons}>
        <FormatButtons />
        <View style={[styles.divider, {backgroundColor: colors.border}]} />
        <IconButton
          icon={Palette}
          label={t('editor.theme')}
          onPress={() => openNoteSheet(editor, SHEET_IDS.style, {tab: 'theme'})}
        />
        {width >= MIN_STYLE_BUTTON_WINDOW_WIDTH && (
          <IconButton
            icon={ALargeSmall}
            label={t('editor.style')}
            onPress={() =>
              openNoteSheet(editor, SHEET_IDS.style, {tab: 'style'})
            }
          />
        )}
        <IconButton
          icon={hasReminder ? BellRing : Bell}
          label={t('editor.reminder')}
          aria-selected={hasReminder}
          isHighlighted={hasReminder}
          onPress={() => openNoteSheet(editor, SHEET_IDS.reminder)}
        />
      </View>
    </KeyboardStickyView>
  );
});

const styles = StyleSheet.create({
  bar: {alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth},
  buttons: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    height: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  divider: {width: 1, height: SPACING.xl},
});
