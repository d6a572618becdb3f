import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EnrichedTextInput} from 'react-native-enriched-html';

import {isNoteEmpty} from '../../utils/note_text';
import {useStore} from '../hooks/use_store';
import {createBodyInputController} from './body_input_controller';

const NO_TEXT_SHORTCUTS = [];
// Android truncates the line height to pixels, so rounding must not lower it.
const LINE_HEIGHT_EPSILON = 0.001;

/** `appearance` is the result of `useTextAppearance`. */
export function BodyInput({appearance}) {
  const {editor} = useStore();
  const {t} = useTranslation();
  const inputRef = useRef(null);
  const {textAlign, checkboxColor, checkboxSize, checkboxGap} = appearance;
  const [controller] = useState(() =>
    createBodyInputController({editor, inputRef, initialTextAlign: textAlign}),
  );
  // The input returns to its default value when one of these changes.
  const [initialProps] = useState(() => ({
    defaultValue: controller.initialHtml,
    placeholder: t('editor.bodyPlaceholder'),
    autoFocus: isNoteEmpty(editor.note),
  }));
  const htmlStyle = useMemo(
    () => ({
      ulCheckbox: {
        boxColor: checkboxColor,
        boxSize: checkboxSize,
        gapWidth: checkboxGap,
        marginLeft: 0,
      },
    }),
    [checkboxColor, checkboxSize, checkboxGap],
  );

  useLayoutEffect(() => {
    editor.setBodyInput(controller);
    controller.scheduleSettle();
    return () => {
      controller.cancelSettle();
      editor.setBodyInput(null);
    };
  }, [editor, controller]);

  useEffect(() => controller.setTextAlign(textAlign), [controller, textAlign]);

  return (
    <EnrichedTextInput
      {...initialProps}
      {...appearance.colorProps}
      ref={inputRef}
      testID="body-input"
      allowFontScaling={false}
      linkRegex={null}
      scrollEnabled={false}
      textShortcuts={NO_TEXT_SHORTCUTS}
      htmlStyle={htmlStyle}
      style={getInputStyle(appearance)}
      onChangeHtml={controller.handleChangeHtml}
      onChangeSelection={controller.handleChangeSelection}
      onChangeState={controller.handleChangeState}
      onKeyPress={controller.handleKeyPress}
      onFocus={controller.handleFocus}
      onBlur={controller.handleBlur}
    />
  );
}

// The input takes one style object, not an array.
function getInputStyle({textStyle, halfLeading}) {
  return {
    ...textStyle,
    lineHeight: textStyle.lineHeight + LINE_HEIGHT_EPSILON,
    top: -halfLeading,
    flexGrow: 1,
  };
}
