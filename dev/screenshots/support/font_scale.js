// Runs in the page, so it can refer to nothing outside itself.
function scaleTextElements(fontScale) {
  // react-native-web drops the scaling props, so they are read from the fibers.
  function getMaxScale(element) {
    const key = Object.keys(element).find(name => /^__reactFiber/.test(name));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) {
        return 1;
      }
      if (props?.maxFontSizeMultiplier) {
        return props.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  function getScaledStyle(element) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: `calc(${lineHeight} * ${scale})`,
    };
  }

  // Text and TextInput are the elements with `dir`.
  const elements = [...document.querySelectorAll('[dir="auto"]')];
  const styles = elements.map(getScaledStyle);
  // An animation overrides inline styles without changing what React set.
  return elements.map((element, index) =>
    element.animate(styles[index], {fill: 'forwards'}),
  );
}

/**
 * Scales the mounted text as a phone's text size setting does, and returns the
 * function that restores it. `useWindowDimensions().fontScale` stays 1.
 */
export async function applyFontScale(page, fontScale) {
  const animations = await page.evaluateHandle(scaleTextElements, fontScale);
  return () =>
    animations.evaluate(list => list.forEach(animation => animation.cancel()));
}
