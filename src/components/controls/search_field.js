import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {RADIUS, SIZES, SPACING} from '../../theme/metrics';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../../theme/typography';
import {Icon} from './icon';
import {IconButton} from './icon_button';

/** The input is uncontrolled, because setting `value` breaks IME composition. */
export function SearchField({onChangeText, autoFocus = false}) {
  const colors = useColors();
  const {t} = useTranslation();
  const inputRef = useRef(null);
  const [hasText, setHasText] = useState(false);

  function handleChangeText(text) {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText() {
    inputRef.current.clear();
    inputRef.current.focus();
    handleChangeText('');
  }

  return (
    <View
      style={[
        styles.field,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      <Icon icon={Search} color="secondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={handleChangeText}
        style={[styles.input, {color: colors.text}]}
      />
      {hasText && (
        <IconButton
          icon={CircleX}
          label={t('search.clear')}
          color="secondary"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
