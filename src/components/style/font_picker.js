import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {NOTE_FONTS} from '../../theme/fonts';
import {getNoteScript, getTextMetrics} from '../../utils/note_fonts';
import {AppText} from '../controls/app_text';
import {useLockableSelection} from '../hooks/use_lockable_selection';
import {useStore} from '../hooks/use_store';
import {LockBadge} from './lock_badge';
import {OptionGroup} from './option_group';
import {OptionTile} from './option_tile';

const SAMPLE_TEXT_SIZE = 20;

export const FontPicker = observer(function FontPicker({
  selectedFontId,
  onSelect,
}) {
  const {entitlement, settings} = useStore();
  const selectFont = useLockableSelection(onSelect);
  const {t} = useTranslation();
  const sampleText = t('style.fontSample');
  const script = getNoteScript(sampleText, settings.language);

  return (
    <OptionGroup label={t('style.font')}>
      {NOTE_FONTS.map(font => {
        const {fontFamily, fontSize} = getTextMetrics({
          fontId: font.id,
          script,
          textSize: SAMPLE_TEXT_SIZE,
        });
        return (
          <OptionTile
            key={font.id}
            label={t(font.nameKey)}
            isSelected={font.id === selectedFontId}
            isLocked={entitlement.isLocked(font)}
            onPress={() => selectFont(font)}>
            <AppText
              allowFontScaling={false}
              style={[styles.sample, {fontFamily, fontSize}]}>
              {sampleText}
            </AppText>
            {entitlement.isLocked(font) && <LockBadge style={styles.lock} />}
          </OptionTile>
        );
      })}
    </OptionGroup>
  );
});

const styles = StyleSheet.create({
  // Stretched, because Android clips glyphs that overhang their text box.
  sample: {alignSelf: 'stretch', lineHeight: 30, textAlign: 'center'},
  lock: {top: -8, right: -7},
});
