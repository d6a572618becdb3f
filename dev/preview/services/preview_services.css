.system-notifications {
  position: fixed;
  z-index: 20000;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
  color-scheme: light dark;

  .framed & {
    top: 51px;
  }

  article {
    display: flex;
    border-radius: 22px;
    background: light-dark(#fafafae6, #374151e6);
    backdrop-filter: blur(24px);
    box-shadow: 0 8px 28px #11182740;
    color: light-dark(#1f2937, #f3f4f6);
  }

  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  .content {
    flex: 1;
    display: grid;
    grid-template-columns: auto 1fr;
    column-gap: 12px;
    padding: 14px 0 14px 14px;
    font-size: 15px;
    line-height: 20px;
    text-align: left;
    overflow-wrap: anywhere;
  }

  img {
    grid-row: span 2;
    align-self: center;
    width: 40px;
    border-radius: 9px;
  }

  .dismiss {
    width: 44px;
    font-size: 22px;
    opacity: 0.6;
  }
}

.system-date-picker {
  min-height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-size: 17px;
}
