import isEqual from 'fast-deep-equal';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, TextInput} from 'react-native';

import {useStore} from '../hooks/use_store';

/**
 * A native input replaces its text with `defaultValue` whenever its text style
 * changes, so the two must change in the same render.
 */
function useDefaultValue(style) {
  const {editor} = useStore();
  const [snapshot, setSnapshot] = useState(null);
  if (isEqual(snapshot?.style, style)) {
    return snapshot.text;
  }
  setSnapshot({style, text: editor.titleInputText});
  return editor.titleInputText;
}

/**
 * Uncontrolled and without `maxLength`, both of which break IME composition.
 * Remount it with a new `key` to show the draft's title again.
 */
export const TitleInput = observer(function TitleInput({appearance, onLayout}) {
  const {editor} = useStore();
  const {t} = useTranslation();
  const [hasInitialFocus] = useState(editor.focusedField === 'title');

  // A bold placeholder reads as a title. The weight changes on focus, because a
  // change at the first character would interrupt composition.
  const isBold = editor.hasTitle || editor.focusedField === 'title';
  const style = [
    styles.input,
    appearance.textStyle,
    isBold && styles.bold,
    {textAlign: appearance.textAlign},
    Platform.OS === 'ios' && {top: -appearance.halfLeading},
  ];
  const defaultValue = useDefaultValue(style);

  function handleBlur() {
    editor.setFieldFocus('title', false);
    editor.resetTitleInput();
  }

  return (
    <TextInput
      {...appearance.colorProps}
      testID="title-input"
      aria-label={t('editor.title')}
      placeholder={t('editor.titlePlaceholder')}
      selectionHandleColor={appearance.colorProps.cursorColor}
      defaultValue={defaultValue}
      autoFocus={hasInitialFocus}
      multiline
      allowFontScaling={false}
      scrollEnabled={false}
      enterKeyHint="next"
      submitBehavior="submit"
      style={style}
      onChangeText={editor.setTitle}
      onSubmitEditing={() => editor.bodyInput.getInput().focus()}
      onFocus={() => editor.setFieldFocus('title', true)}
      onBlur={handleBlur}
      onLayout={onLayout}
    />
  );
});

const styles = StyleSheet.create({
  input: {
    padding: 0,
    // Overrides the default top padding of a multiline input on iOS.
    paddingTop: 0,
    includeFontPadding: false,
    verticalAlign: 'top',
  },
  bold: {fontWeight: 'bold'},
});
