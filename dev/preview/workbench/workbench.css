.workbench {
  flex: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  align-content: safe center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: light-dark(#e8e4dd, #11161d);
  color: light-dark(#1f2937, #e5e7eb);
}

.phone {
  margin: 0;

  figcaption {
    margin-top: 14px;
    font-size: 13px;
    font-weight: 500;
    text-align: center;
  }
}

.phone-screen {
  position: relative;
  display: flex;
  width: 390px;
  height: 844px;
  overflow: clip;
  border-radius: 48px;
  box-shadow:
    0 0 0 6px light-dark(#1f2937, #3a4556),
    0 18px 40px #0003;

  iframe {
    flex: 1;
    border: 0;
  }

  &.wallpaper {
    color: #fff;
  }
}

.phone-status-bar {
  position: absolute;
  inset: 14px 30px auto 48px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 16px;
  font-weight: 600;
  pointer-events: none;

  span {
    display: flex;
    align-items: center;
    gap: 6px;
  }
}

.phone-home-bar {
  position: absolute;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}

.control-panel {
  width: 256px;
  font-size: 14px;

  h1 {
    margin: 4px 0 16px;
    font-size: 20px;
  }

  h2 {
    margin: 0 0 8px;
    color: light-dark(#5f6875, #9ca3af);
    font-size: 13px;
    font-weight: 500;
  }

  section {
    margin-bottom: 12px;
    padding: 12px 14px;
    border-radius: 12px;
    background: light-dark(#fff, #1f2937);
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 34px;
  }

  input {
    width: 17px;
    height: 17px;
    accent-color: #ff8800;
  }

  button,
  select {
    padding: 6px;
    border: 0;
    border-radius: 8px;
    background: light-dark(#f2f2f2, #2b3646);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button:hover {
    background: light-dark(#fff0de, #43382e);
  }
}

.control-buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  grid-auto-rows: 34px;
  gap: 6px;
}
