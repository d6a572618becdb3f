/* Makes the Editor's browser inputs lay out as the native ones do. */

/* A native multiline input grows with its text. */
[data-testid='title-input'] {
  field-sizing: content;
  overflow: hidden;
}

.eti-editor {
  --natural-line-height: 1.2em;

  position: relative;
  flex-shrink: 0;
  overflow: visible !important;
  user-select: text;

  &[style*='Paperpin'] {
    --natural-line-height: 1.36em;
  }

  /* The native input puts all of a line's extra height above its text. */
  .tiptap {
    top: calc((1lh - var(--natural-line-height)) / 2);
    font-variant-ligatures: normal;
    font-feature-settings: normal;
  }

  .tiptap p.is-editor-empty:first-child::before {
    width: 100%;
  }

  .tiptap ul[data-type='checkboxList'] > li {
    align-items: flex-start;

    > label {
      top: 0;
      height: 1lh;
    }

    > label input[type='checkbox'] {
      box-sizing: border-box;
      height: var(--et-checkbox-box-size);
      border-radius: 20%;
      box-shadow: inset 0 0 0 calc(var(--et-checkbox-box-size) / 10)
        var(--et-checkbox-box-color);
      appearance: none;
    }

    > label input:checked {
      background: var(--et-checkbox-box-color)
        url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 100 100'%3E%3Cpath d='M27.5 50 45.5 63.5 72.5 36.5' fill='none' stroke='white' stroke-width='15' stroke-linecap='round' stroke-linejoin='round'/%3E%3C/svg%3E");
    }
  }
}
