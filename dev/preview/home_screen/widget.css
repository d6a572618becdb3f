.widget-surface {
  position: relative;
  overflow: clip;
  border-radius: 22px;
  background: light-dark(#f5f2ec, #1d2530);
  box-shadow: 0 4px 14px #0003;
}

.widget-label {
  display: flex;
  align-items: center;
  gap: 5px;
  height: 28px;
  margin: 0 auto;
  padding-left: 19px;
  font-size: 12px;
  font-weight: 500;

  svg {
    border-radius: 50%;
    background: #ffffff2b;
  }
}

.widget-link {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  color: light-dark(#5f6875, #9ca3af);
  text-align: center;
  text-decoration: none;

  strong {
    margin: 11px 0 2px;
    color: light-dark(#1f2937, #e5e7eb);
    font-size: 15px;
    font-weight: 600;
  }

  small {
    max-width: 134px;
    font-size: 12px;
    line-height: 16px;
    text-wrap: balance;
  }
}

.widget-paper {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 52px;
  height: 52px;
  border-radius: 1px 1px 10px;
  rotate: -5deg;
  background:
    linear-gradient(315deg, #fff6cf 7px, #0000 8px),
    linear-gradient(#f5d964 15%, #ffe678 15%);
  box-shadow: 0 2px 4px #0003;
  color: #3a2f12;

  &.outline {
    border: 1px dashed;
    border-radius: 3px;
    background: none;
    box-shadow: none;
    color: inherit;
  }
}

.widget-image {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  pointer-events: none;

  img {
    position: absolute;
    width: 100%;
    height: 100%;
  }
}

.widget-target {
  position: absolute;
  inset: 0;
  border-radius: 6px;
  pointer-events: auto;

  &:active {
    background: #8883;
  }
}

.widget-text {
  position: absolute;
  inset: 0 0 auto;
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: clip;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  pointer-events: none;

  > * {
    position: relative;
    min-height: 1lh;
    margin: 0;
    font-size: inherit;
  }

  .check {
    padding-left: 1.4em;
    text-align: left;
  }

  svg {
    position: absolute;
    top: 0.2em;
    left: 0;
  }
}
