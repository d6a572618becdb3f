import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Platform, View} from 'react-native';

const EMPTY_HTML = {
  ios: '<html>\n<p></p>\n</html>',
  android: '<html>\n</html>',
};
const FORMAT_IDS = [
  'bold',
  'italic',
  'underline',
  'strikeThrough',
  'checkboxList',
];
const RECORDED_COMMANDS = [
  'setSelection',
  'setTextAlignment',
  'toggleBold',
  'toggleCheckboxList',
  'toggleItalic',
  'toggleStrikeThrough',
  'toggleUnderline',
];

export const fakeInputOptions = {loadDelayMs: 0};

function convertToDialect(html) {
  const lines = html.replace(/>(?=<(p|br|ul|li|\/ul|\/html)\b)/g, '>\n');
  return Platform.OS === 'ios'
    ? lines.replaceAll('&#160;', '\u00A0')
    : lines.replace(/[^\0-~]/gu, text => `&#${text.codePointAt(0)};`);
}

function createNativeInput(propsRef) {
  const emitEvent = (name, nativeEvent) =>
    propsRef.current[name]({nativeEvent});
  let emittedHtml = null;

  const nativeInput = {
    html: EMPTY_HTML[Platform.OS],
    commands: [],
    isResponsive: true,

    emitHtml(html = nativeInput.html) {
      if (html !== emittedHtml) {
        emittedHtml = html;
        emitEvent('onChangeHtml', {value: html});
      }
    },
    emitFocus: isFocused => emitEvent(isFocused ? 'onFocus' : 'onBlur', {}),
    pressKey: key => emitEvent('onKeyPress', {key}),
    moveCaret: offset =>
      emitEvent('onChangeSelection', {start: offset, end: offset}),
    emitFormatState(activeIds, alignment = 'auto') {
      const entries = FORMAT_IDS.map(id => [
        id,
        {isActive: activeIds.includes(id)},
      ]);
      emitEvent('onChangeState', {...Object.fromEntries(entries), alignment});
    },
    enterHtml(html) {
      nativeInput.html = convertToDialect(html);
      nativeInput.emitHtml();
    },
    loadDefaultValue() {
      const enterDefaultValue = () =>
        nativeInput.enterHtml(propsRef.current.defaultValue);
      if (fakeInputOptions.loadDelayMs > 0) {
        setTimeout(enterDefaultValue, fakeInputOptions.loadDelayMs);
      } else {
        enterDefaultValue();
      }
    },
    composeHtml(html) {
      nativeInput.html = convertToDialect(html);
      nativeInput.moveCaret(0);
      if (Platform.OS === 'android') {
        nativeInput.emitHtml();
      }
    },
  };
  return nativeInput;
}

// Native commands run in order, after the JavaScript call has returned.
function createHandle(nativeInput) {
  const effectsByCommand = {
    ...Object.fromEntries(RECORDED_COMMANDS.map(name => [name, () => {}])),
    focus: () => nativeInput.emitFocus(true),
    blur: () => nativeInput.emitFocus(false),
    getHTML: () =>
      nativeInput.isResponsive ? nativeInput.html : new Promise(() => {}),
    setValue(html) {
      nativeInput.emitHtml(EMPTY_HTML[Platform.OS]);
      nativeInput.enterHtml(html.replace(/<\/?[bius]>| checked/g, ''));
      nativeInput.enterHtml(html);
    },
  };
  const methods = Object.entries(effectsByCommand).map(([name, runEffect]) => [
    name,
    (...args) => {
      nativeInput.commands.push({name, args});
      return Promise.resolve().then(() => runEffect(...args));
    },
  ]);
  return Object.fromEntries(methods);
}

/**
 * Replaces the input of react-native-enriched-html in Jest. It follows the
 * native sources in its HTML dialects, in the transient events of `setValue`
 * and in the silence of iOS during composition.
 */
export function EnrichedTextInput({ref, ...props}) {
  const propsRef = useRef(props);
  propsRef.current = props;
  const [nativeInput] = useState(() => createNativeInput(propsRef));

  useImperativeHandle(ref, () => createHandle(nativeInput), [nativeInput]);

  useEffect(() => {
    nativeInput.emitHtml(EMPTY_HTML[Platform.OS]);
    nativeInput.loadDefaultValue();
    if (propsRef.current.autoFocus) {
      nativeInput.emitFocus(true);
    }
  }, [nativeInput]);

  return <View {...props} nativeInput={nativeInput} />;
}
