import {toCanvas} from 'html-to-image';

import {fetchDataUrl} from './data_url';

const MIME_TYPES = {png: 'image/png', jpg: 'image/jpeg'};
const MIN_BOLD_WEIGHT = 600;

const embeddedCssByRule = new Map();

function getTextStyles(element) {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const textStyles = [];
  while (walker.nextNode()) {
    textStyles.push(getComputedStyle(walker.currentNode.parentElement));
  }
  return textStyles;
}

// An upright face also serves italic text, because CJK families have no italic.
function isFaceUsed(faceStyle, textStyle) {
  const isBoldFace = faceStyle.fontWeight === 'bold';
  const isBoldText = Number(textStyle.fontWeight) >= MIN_BOLD_WEIGHT;
  return (
    faceStyle.fontFamily === textStyle.fontFamily &&
    isBoldFace === isBoldText &&
    (faceStyle.fontStyle !== 'italic' || textStyle.fontStyle === 'italic')
  );
}

async function embedFontFace(rule) {
  if (!embeddedCssByRule.has(rule)) {
    const [, url] = /url\("(.+?)"\)/.exec(rule.cssText);
    embeddedCssByRule.set(
      rule,
      rule.cssText.replace(url, await fetchDataUrl(url)),
    );
  }
  return embeddedCssByRule.get(rule);
}

/** A capture inlines its fonts, so it gets only the faces that it draws. */
async function getFontCss(element) {
  const textStyles = getTextStyles(element);
  const usedRules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSFontFaceRule)
    .filter(rule => textStyles.some(style => isFaceUsed(rule.style, style)));
  return (await Promise.all(usedRules.map(embedFontFace))).join('\n');
}

// A browser loads a font on first use, and the card then measures its text again.
async function waitForFonts() {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

export const previewImageCapture = {
  async captureView(viewRef, {format, quality, width, height, scale}) {
    await waitForFonts();
    const canvas = await toCanvas(viewRef.current, {
      width,
      height,
      pixelRatio: scale,
      fontEmbedCSS: await getFontCss(viewRef.current),
    });
    const blob = await new Promise(resolve =>
      canvas.toBlob(resolve, MIME_TYPES[format], quality),
    );
    return URL.createObjectURL(blob);
  },
  releaseCapture: uri => URL.revokeObjectURL(uri),
};
