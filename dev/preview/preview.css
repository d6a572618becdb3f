html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  overflow: clip;
}

/* The rules below make react-native-web behave as a phone does. */

body {
  user-select: none;
}

svg {
  flex-shrink: 0;
}

:focus {
  outline: none;
}

/* React Navigation names another system font than react-native-web does. */
h1[role='heading'] {
  font-family: inherit !important;
}

/* A native header insets its items. */
[data-testid='header-left'] {
  margin-left: 16px;
}

[data-testid='header-right'] {
  margin-right: 16px;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* react-native-safe-area-context reads the insets from this element. */
body.framed > div[style*='safe-area-inset'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

.system-toast {
  position: fixed;
  z-index: 20000;
  left: 50%;
  bottom: 110px;
  width: max-content;
  max-width: 76%;
  padding: 11px 18px;
  border-radius: 22px;
  transform: translateX(-50%);
  background: #111827ee;
  box-shadow: 0 0 0 1px #ffffff22;
  color: #fff;
  font-size: 15px;
  line-height: 21px;
  text-align: center;
  pointer-events: none;
}

.system-dialog {
  box-sizing: border-box;
  width: 288px;
  padding: 22px 18px 16px;
  border: 0;
  border-radius: 24px;
  color-scheme: light dark;
  background: light-dark(#fff, #2b3646);
  color: light-dark(#1f2937, #e5e7eb);

  &::backdrop {
    background: #00000059;
  }

  h2 {
    margin: 0 6px 6px;
    font-size: 17px;
  }

  p {
    margin: 0 6px 18px;
    font-size: 15px;
    line-height: 21px;
    overflow-wrap: anywhere;
  }

  form {
    display: flex;
    flex-wrap: wrap-reverse;
    gap: 8px;
  }

  button {
    flex: 1;
    min-height: 46px;
    padding: 0 12px;
    border: 0;
    border-radius: 23px;
    outline: none;
    background: light-dark(#f2f2f2, #1f2937);
    color: inherit;
    font: inherit;
    font-weight: 600;
    white-space: nowrap;
  }

  .destructive {
    color: light-dark(#c62828, #fa8585);
  }
}
