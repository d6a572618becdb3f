import {createElement} from '../dom_elements';
import {fetchDataUrl} from './data_url';

const MIME_TYPES = {png: 'image/png', jpg: 'image/jpeg'};
const MIN_BOLD_WEIGHT = 600;
// In serialised markup: an attribute value, or a CSS url() inside one.
const IMAGE_URL_PATTERN = /(?<="|&quot;)[^"&]+\.png[^"&]*/g;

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

function getCssRules(ruleClass) {
  return [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof ruleClass);
}

/** Embeds only the faces that `element` draws, out of 44 MB of fonts. */
async function getFontCss(element) {
  const textStyles = getTextStyles(element);
  const usedRules = getCssRules(CSSFontFaceRule).filter(rule =>
    textStyles.some(style => isFaceUsed(rule.style, style)),
  );
  return (await Promise.all(usedRules.map(embedFontFace))).join('');
}

async function serializeElement(element) {
  const markup = new XMLSerializer().serializeToString(element);
  const urls = [...new Set(markup.match(IMAGE_URL_PATTERN))];
  const dataUrls = await Promise.all(urls.map(fetchDataUrl));
  return markup.replace(IMAGE_URL_PATTERN, url => dataUrls[urls.indexOf(url)]);
}

/** An SVG image loads no resources, so it carries the page's own as text. */
async function createSvgUrl(element, {width, height, scale}) {
  const pageCss = getCssRules(CSSStyleRule).map(rule => rule.cssText);
  const svgStart = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
      width="${width * scale}" height="${height * scale}">
      <foreignObject width="100%" height="100%">
        <body xmlns="http://www.w3.org/1999/xhtml">
          ${await serializeElement(element)}
        </body>
      </foreignObject>
      <style><![CDATA[${pageCss.join('')}]]></style>`;
  // Base64 needs no escaping, which would be slow for megabytes of fonts.
  const svgEnd = `<style>${await getFontCss(element)}</style></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svgStart.toWellFormed())}${svgEnd}`;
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
    const src = await createSvgUrl(viewRef.current, {width, height, scale});
    const image = createElement('img', {src});
    await image.decode();
    const canvas = createElement('canvas', {
      width: image.width,
      height: image.height,
    });
    canvas.getContext('2d').drawImage(image, 0, 0);
    const blob = await new Promise(resolve =>
      canvas.toBlob(resolve, MIME_TYPES[format], quality),
    );
    return URL.createObjectURL(blob);
  },
  releaseCapture: uri => URL.revokeObjectURL(uri),
};
