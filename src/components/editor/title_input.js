import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, TextInput} from 'react-native';

import {useStore} from '../hooks/use_store';

/**
 * Uncontrolled and without `maxLength`, both of which break IME composition.
 * Remount it with a new `key` to show the draft's title again.
 */
export function TitleInput({appearance, onLayout}) {
  const {editor} = useStore();
  const {t} = useTranslation();
  const [initialProps] = useState(() => ({
    defaultValue: editor.draft.title,
    autoFocus: editor.focusedField === 'title',
  }));

  function handleBlur() {
    editor.setFieldFocus('title', false);
    editor.resetTitleInput();
  }

  return (
    <TextInput
      {...initialProps}
      {...appearance.colorProps}
      testID="title-input"
      aria-label={t('editor.title')}
      placeholder={t('editor.title')}
      selectionHandleColor={appearance.colorProps.cursorColor}
      multiline
      allowFontScaling={false}
      scrollEnabled={false}
      enterKeyHint="next"
      submitBehavior="submit"
      style={[
        styles.input,
        appearance.textStyle,
        {textAlign: appearance.textAlign},
        Platform.OS === 'ios' && {top: -appearance.halfLeading},
      ]}
      onChangeText={editor.setTitle}
      onSubmitEditing={() => editor.bodyInput.getInput().focus()}
      onFocus={() => editor.setFieldFocus('title', true)}
      onBlur={handleBlur}
      onLayout={onLayout}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    // Overrides the default top padding of a multiline input on iOS.
    paddingTop: 0,
    fontWeight: '700',
    includeFontPadding: false,
    verticalAlign: 'top',
  },
});
