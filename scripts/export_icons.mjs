// Exports the PNG icons of both platforms from the SVG files in assets/icon.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const SOURCE_DIRECTORY = 'assets/icon';
const IOS_APP_ASSETS = 'ios/Paperpin/Images.xcassets';
const IOS_WIDGET_ASSETS = 'ios/PaperpinWidget/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const IOS_SCALES = [2, 3];
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const SETTINGS_ICON_PX = 192;
const IOS_ICON_PX = 1024;
const LAUNCH_ICON_DP = 112;
const LEGACY_ICON_DP = 48;
const NOTIFICATION_ICON_DP = 24;
const ADAPTIVE_LAYER_DP = 108;
const ADAPTIVE_FOREGROUND_DP = 64;
const ADAPTIVE_MONOCHROME_DP = 48;
const PLACEHOLDER_DP = 68;
const WIDGET_PREVIEW_PX = 474;

const PLACEHOLDER_KINDS = ['unavailable', 'locked', 'empty', 'deleted'];
const CORNER_RADIUS_RATIO = 0.225;
const FOREGROUND_STYLESHEET = '#background {display: none}';

function renderSource(name, width, stylesheet) {
  const sourcePath = `${SOURCE_DIRECTORY}/${name}.svg`;
  return sharp(sourcePath, {svg: {stylesheet}}).resize(width);
}

function renderForeground(size) {
  return renderSource('app_icon', size, FOREGROUND_STYLESHEET);
}

function renderRoundedIcon(size) {
  const mask = `<svg width="${size}" height="${size}">
    <rect width="${size}" height="${size}" rx="${size * CORNER_RADIUS_RATIO}"/>
  </svg>`;
  return renderSource('app_icon', size).composite([
    {input: Buffer.from(mask), blend: 'dest-in'},
  ]);
}

function renderGlyph(size) {
  return renderSource('app_glyph', size);
}

function renderPlaceholder(kind, scale) {
  const stylesheet = `g[class]:not(.${kind}) {display: none}`;
  return renderSource(
    'widget_placeholders',
    PLACEHOLDER_DP * scale,
    stylesheet,
  );
}

function renderAdaptiveLayer(renderContent, contentDp, scale) {
  const padding = ((ADAPTIVE_LAYER_DP - contentDp) / 2) * scale;
  return renderContent(contentDp * scale).extend({
    top: padding,
    right: padding,
    bottom: padding,
    left: padding,
    background: 'transparent',
  });
}

async function writeImages(directory, imagesByName) {
  for (const [name, image] of Object.entries(imagesByName)) {
    const outputPath = `${directory}/${name}.png`;
    await mkdir(path.dirname(outputPath), {recursive: true});
    await image.png({compressionLevel: 9}).toFile(outputPath);
  }
}

async function exportIosIcons() {
  await writeImages(`${IOS_APP_ASSETS}/AppIcon.appiconset`, {
    // App Store Connect rejects a light icon that has an alpha channel.
    light: renderSource('app_icon', IOS_ICON_PX).removeAlpha(),
    dark: renderForeground(IOS_ICON_PX),
    tinted: renderForeground(IOS_ICON_PX).flatten().greyscale(),
  });
  for (const scale of IOS_SCALES) {
    await writeImages(`${IOS_APP_ASSETS}/LaunchIcon.imageset`, {
      [`image@${scale}x`]: renderRoundedIcon(LAUNCH_ICON_DP * scale),
    });
  }
}

async function exportAndroidIcons() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImages(`${ANDROID_RESOURCES}/mipmap-${density}`, {
      ic_launcher: renderRoundedIcon(LEGACY_ICON_DP * scale),
      ic_launcher_foreground: renderAdaptiveLayer(
        renderForeground,
        ADAPTIVE_FOREGROUND_DP,
        scale,
      ),
      ic_launcher_monochrome: renderAdaptiveLayer(
        renderGlyph,
        ADAPTIVE_MONOCHROME_DP,
        scale,
      ),
    });
    await writeImages(`${ANDROID_RESOURCES}/drawable-${density}`, {
      ic_notification: renderGlyph(NOTIFICATION_ICON_DP * scale),
      launch_icon: renderRoundedIcon(LAUNCH_ICON_DP * scale),
    });
  }
}

async function exportPlaceholder(kind) {
  for (const scale of IOS_SCALES) {
    await writeImages(`${IOS_WIDGET_ASSETS}/widget_${kind}.imageset`, {
      [`image@${scale}x`]: renderPlaceholder(kind, scale),
    });
  }
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImages(`${ANDROID_RESOURCES}/drawable-${density}`, {
      [`widget_${kind}`]: renderPlaceholder(kind, scale),
    });
  }
}

await writeImages(SOURCE_DIRECTORY, {
  app_icon: renderRoundedIcon(SETTINGS_ICON_PX),
});
await exportIosIcons();
await exportAndroidIcons();
await Promise.all(PLACEHOLDER_KINDS.map(exportPlaceholder));
await writeImages(`${ANDROID_RESOURCES}/drawable-nodpi`, {
  widget_preview: renderSource('widget_preview', WIDGET_PREVIEW_PX),
});
