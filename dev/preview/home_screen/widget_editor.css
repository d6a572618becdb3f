.widget-editor {
  position: absolute;
  bottom: 18px;
  display: flex;
  flex-direction: column;
  gap: 10px;
  box-sizing: border-box;
  width: min(374px, 96%);
  padding: 12px 18px 8px;
  border-radius: 32px;
  background: light-dark(#fff, #1f2937);
  box-shadow: 0 8px 32px #0006;
  color: light-dark(#1f2937, #e5e7eb);
  font-size: 15px;

  header,
  footer {
    display: flex;
    align-items: center;
    justify-content: space-between;

    button {
      min-height: 44px;
      color: light-dark(#ad4f00, #ff9f33);
      font-weight: 600;
    }

    .destructive {
      color: light-dark(#c62828, #fa8585);
    }
  }

  h2 {
    margin: 0;
    font-size: 19px;
    font-weight: 600;
  }

  input {
    padding: 10px 12px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#f2f2f2, #2b3646);
    font: inherit;
  }
}

.widget-editor-sizes {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: light-dark(#f2f2f2, #2b3646);

  button {
    flex: 1;
    height: 34px;
    border-radius: 9px;
  }

  [aria-checked='true'] {
    background: light-dark(#fff, #465264);
    box-shadow: 0 1px 3px #0003;
    font-weight: 600;
  }
}

.widget-editor-notes {
  height: 154px;
  overflow: auto;

  button {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
    height: 44px;
    border-bottom: 1px solid light-dark(#e5e7eb, #374151);
  }

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  small,
  p {
    margin-left: 4px;
    color: light-dark(#5f6875, #9ca3af);
    text-align: center;
  }
}
