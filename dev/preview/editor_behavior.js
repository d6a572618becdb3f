const TITLE_SELECTOR = '[data-testid="title-input"]';
const BODY_SELECTOR = '.eti-editor .tiptap';
const BAR_SELECTOR = '[role="toolbar"], [data-testid="header-right"]';

// On a phone, pressing a button leaves the focus in the input.
function handleMouseDown(event) {
  if (event.target.closest(BAR_SELECTOR)) {
    event.preventDefault();
  }
}

// react-native-web ignores submitBehavior.
function handleKeyDown(event) {
  const isSubmit = event.key === 'Enter' && !event.isComposing;
  if (isSubmit && event.target.matches(TITLE_SELECTOR)) {
    event.preventDefault();
    document.querySelector(BODY_SELECTOR).focus();
  }
}

// A native input starts with the caret after its text; a click then moves it.
function handleFocus({target}) {
  if (target.matches(TITLE_SELECTOR) && target.selectionEnd === 0) {
    target.setSelectionRange(target.value.length, target.value.length);
  }
}

/** Gives the Editor's browser inputs the focus behaviour of native ones. */
export function installEditorBehavior() {
  document.addEventListener('mousedown', handleMouseDown, {capture: true});
  document.addEventListener('keydown', handleKeyDown, {capture: true});
  document.addEventListener('focusin', handleFocus);
}
