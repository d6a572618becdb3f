import isEqual from 'fast-deep-equal';
import {Platform} from 'react-native';

import {
  getPlainTextOffset,
  mapCaretOffset,
  padToOffset,
  removeRepeatedEmptyCheckBlock,
} from '../../utils/rich_doc_caret';
import {serializeRichDoc} from '../../utils/rich_doc_html';
import {createIncrementalParser} from '../../utils/rich_doc_parser';
import {
  isStyledMultilinePaste,
  MAX_HTML_LENGTH,
  readInputHtml,
} from './input_html';

// One edit or setValue call emits several events, with transient values first.
const SETTLE_DELAY_MS = 150;

/** Connects the HTML of the input in `inputRef` to the RichDoc of `editor`. */
export function createBodyInputController({
  editor,
  inputRef,
  initialTextAlign,
}) {
  const parseInputHtml = createIncrementalParser();
  const initialHtml = serializeRichDoc(editor.draft.body, initialTextAlign);
  const state = {
    // What the input shows, or will show once `isWritePending` is false.
    body: parseInputHtml(initialHtml).richDoc,
    textAlign: initialTextAlign,
    caretOffset: 0,
    emittedHtml: null,
    // Counts events and writes, to detect the result of an outdated read.
    revision: 0,
    isLoaded: false,
    isWritePending: true,
    isReadNeeded: false,
    isRewriteNeeded: false,
    isComposing: false,
    settleTimer: null,
  };

  function acceptHtml(html) {
    const {richDoc: body, hasUnsupportedMarkup} = parseInputHtml(html);
    const previousBody = state.body;
    state.body = body;
    state.isRewriteNeeded ||=
      hasUnsupportedMarkup ||
      isStyledMultilinePaste({previousBody, body, html});
    if (!isEqual(previousBody, body)) {
      editor.setBody(body);
    }
  }

  function handleChangeHtml({nativeEvent: {value: html}}) {
    state.revision += 1;
    state.emittedHtml = html;
    state.isComposing = false;
    state.isReadNeeded = false;
    if (html.length > MAX_HTML_LENGTH) {
      editor.rejectBody('textLength');
    } else if (state.isWritePending) {
      state.isWritePending = !isEqual(parseInputHtml(html).richDoc, state.body);
      state.isLoaded ||= !state.isWritePending;
    } else {
      acceptHtml(html);
    }
    scheduleSettle();
  }

  function handleChangeSelection({nativeEvent}) {
    state.caretOffset = nativeEvent.end;
    // During IME composition this is the only event that iOS emits.
    state.isReadNeeded = Platform.OS === 'ios';
    scheduleSettle();
  }

  function isInputLoading(html) {
    return (
      state.isWritePending &&
      state.body.blocks.length > 0 &&
      parseInputHtml(html).richDoc.blocks.length === 0
    );
  }

  function hasUnreportedComposition(html) {
    return (
      Platform.OS === 'ios' &&
      editor.focusedField === 'body' &&
      state.emittedHtml !== null &&
      state.emittedHtml !== html
    );
  }

  async function readInput() {
    const {revision} = state;
    const html = inputRef.current && (await readInputHtml(inputRef.current));
    if (html === null || inputRef.current === null) {
      return;
    }
    if (revision !== state.revision) {
      await readInput();
    } else if (!isInputLoading(html)) {
      state.isComposing = hasUnreportedComposition(html);
      state.isLoaded = true;
      state.isWritePending = false;
      state.isReadNeeded = false;
      acceptHtml(html);
    }
  }

  function getCaretOffset() {
    return Platform.OS === 'ios'
      ? getPlainTextOffset(state.body, state.caretOffset)
      : state.caretOffset;
  }

  function setInputValue(body) {
    const html = serializeRichDoc(body, state.textAlign);
    state.body = parseInputHtml(html).richDoc;
    state.revision += 1;
    state.isWritePending = true;
    state.isRewriteNeeded = false;
    inputRef.current.setValue(html);
    scheduleSettle();
  }

  function writeBody(body, {shouldRevealChange = false} = {}) {
    // The default value would replace a write that arrives before it.
    if (!state.isLoaded) {
      state.isRewriteNeeded = true;
      return;
    }
    if (editor.focusedField !== 'body') {
      setInputValue(body);
      return;
    }
    const offset = mapCaretOffset({
      previousRichDoc: state.body,
      richDoc: body,
      offset: getCaretOffset(),
      shouldRevealChange,
    });
    setInputValue(shouldRevealChange ? body : padToOffset(body, offset));
    inputRef.current.setSelection(offset, offset);
  }

  // Return on an empty check block ends the checklist; the input would extend it.
  async function handleKeyPress({nativeEvent: {key}}) {
    if (key !== 'Enter' || !editor.formatState?.checkboxList.isActive) {
      return;
    }
    // The edit's events can follow the key's, but precede the result of a read.
    await readInput();
    const offset = getCaretOffset();
    const body = removeRepeatedEmptyCheckBlock(state.body, offset);
    if (body && inputRef.current) {
      // Android drops a trailing empty paragraph from a value, so it is toggled.
      setInputValue(body);
      inputRef.current.setSelection(offset - 1, offset - 1);
      inputRef.current.toggleCheckboxList(false);
    }
  }

  // The input loses its alignment when emptied, and keeps it in a new checklist.
  function alignCaretBlock() {
    const {alignment = 'auto', checkboxList} = editor.formatState ?? {};
    const isCentered = state.textAlign === 'center' && !checkboxList?.isActive;
    const expectedAlignment = isCentered ? 'center' : 'auto';
    if (editor.focusedField === 'body' && alignment !== expectedAlignment) {
      inputRef.current.setTextAlignment(expectedAlignment);
    }
  }

  async function settleInput() {
    state.settleTimer = null;
    if (state.isWritePending || state.isReadNeeded) {
      await readInput();
    }
    if (inputRef.current === null || state.isComposing) {
      return;
    }
    if (state.isRewriteNeeded) {
      writeBody(editor.draft.body);
    } else {
      alignCaretBlock();
    }
  }

  function scheduleSettle() {
    state.settleTimer ??= setTimeout(settleInput, SETTLE_DELAY_MS);
  }

  return {
    initialHtml,
    handleChangeHtml,
    handleChangeSelection,
    handleKeyPress,
    handleChangeState({nativeEvent}) {
      editor.setFormatState(nativeEvent);
      scheduleSettle();
    },
    handleFocus() {
      editor.setFieldFocus('body', true);
      scheduleSettle();
    },
    handleBlur: () => editor.setFieldFocus('body', false),
    async readBody() {
      // Android reports every edit, and runs no command in the background.
      if (Platform.OS === 'ios' || state.isWritePending) {
        await readInput();
      }
    },
    writeBody,
    isComposing: () => state.isComposing,
    getInput: () => inputRef.current,
    setTextAlign(textAlign) {
      if (textAlign !== state.textAlign) {
        state.textAlign = textAlign;
        state.isRewriteNeeded = true;
        scheduleSettle();
      }
    },
    scheduleSettle,
    cancelSettle: () => clearTimeout(state.settleTimer),
  };
}
