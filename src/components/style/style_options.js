import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AttachmentPicker} from './attachment_picker';
import {ColorPicker} from './color_picker';
import {FontPicker} from './font_picker';
import {PatternPicker} from './pattern_picker';
import {TextSizeSlider} from './text_size_slider';

/** `onChange` receives the changed fields of `note`. */
export function StyleOptions({note, onChange}) {
  return (
    <View style={styles.options}>
      <FontPicker
        selectedFontId={note.fontId}
        onSelect={font => onChange({fontId: font.id})}
      />
      <TextSizeSlider
        textSize={note.textSize}
        onChange={textSize => onChange({textSize})}
      />
      <ColorPicker
        selectedColorHex={note.colorHex}
        onSelect={colorHex => onChange({colorHex})}
      />
      <PatternPicker
        selectedPattern={note.paperPattern}
        onSelect={paperPattern => onChange({paperPattern})}
      />
      <AttachmentPicker
        selectedAttachment={note.attachment}
        onSelect={attachment => onChange({attachment})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: {gap: SPACING.sm},
});
