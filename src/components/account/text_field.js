import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {RADIUS, SIZES, SPACING} from '../../theme/metrics';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../../theme/typography';
import {AppText} from '../controls/app_text';

function getBorderColorName({hasError, isFocused}) {
  if (hasError) {
    return 'danger';
  }
  return isFocused ? 'accent' : 'track';
}

function getReturnKeyProps(form, nextFieldName) {
  if (!nextFieldName) {
    return {returnKeyType: 'go', onSubmitEditing: form.submitForm};
  }
  return {
    returnKeyType: 'next',
    onSubmitEditing: () => form.setFocus(nextFieldName),
  };
}

/** The field `name` of `form`. `accessory` is drawn at its trailing edge. */
export function TextField({
  form,
  name,
  nextFieldName,
  label,
  hint,
  getErrorMessage,
  accessory,
  style,
  ...inputProps
}) {
  const colors = useColors();
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});
  const [isFocused, setIsFocused] = useState(false);
  const hasError = fieldState.invalid;
  const borderColor = colors[getBorderColorName({hasError, isFocused})];
  const message = hasError ? getErrorMessage(t, fieldState.error.type) : hint;

  return (
    <View style={styles.container}>
      <AppText
        aria-hidden
        variant="label"
        color="secondary"
        style={styles.text}>
        {label}
      </AppText>
      <View
        style={[styles.frame, {backgroundColor: colors.surface, borderColor}]}>
        <TextInput
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          aria-label={label}
          accessibilityHint={message}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          submitBehavior="submit"
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, {color: colors.text}, style]}
          {...getReturnKeyProps(form, nextFieldName)}
          {...inputProps}
        />
        {accessory}
      </View>
      {message && (
        <AppText
          aria-live="polite"
          variant="footnote"
          color={hasError ? 'danger' : 'secondary'}
          style={styles.text}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.xs},
  text: {paddingHorizontal: SPACING.xs},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.row,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
