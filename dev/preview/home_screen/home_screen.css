.home-screen {
  position: relative;
  isolation: isolate;
  flex: 1;
  min-width: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 54px 0 22px;
  background: linear-gradient(
    light-dark(#2f6189, #1b2236),
    light-dark(#4b82a0, #32344f) 60%
  );
  color: #fff;
}

:where(.home-screen) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.home-wallpaper {
  position: absolute;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 100%;
  fill: light-dark(#41748d, #373954);

  path + path {
    fill: light-dark(#2b5b76, #1b2032);
  }
}

.home-widgets {
  flex: 1;
  align-self: stretch;
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 12px 22px;
  padding: 26px calc(50% - 169px) 12px;
  overflow: auto;
  scrollbar-width: none;
  mask: linear-gradient(#0000, #000 12px calc(100% - 12px), #0000);
}

.home-add-button {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-bottom: 10px;
  padding: 7px 14px 7px 11px;
  border-radius: 16px;
  background: #ffffff2b;
  font-size: 13px;
  font-weight: 500;

  &:hover {
    background: #ffffff40;
  }
}

.home-dock {
  display: flex;
  justify-content: space-evenly;
  width: min(366px, 94%);
  padding: 15px 0;
  border-radius: 32px;
  background: #ffffff2b;

  > * {
    display: grid;
    place-items: center;
    width: 60px;
    height: 60px;
    overflow: clip;
    border-radius: 14px;
  }

  img {
    width: 100%;
  }
}
