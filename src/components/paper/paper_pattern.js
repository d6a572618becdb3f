import {memo} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {DOT_ROW} from '../../../assets/papers/patterns';
import {
  getTextColor,
  isDarkColor,
  setColorOpacity,
} from '../../utils/paper_colors';
import {createRange} from '../../utils/sequences';
import {getPaperTheme} from './paper_themes';
import {TrackedImage} from './parts/tracked_image';

// A rule's position in its line: below the baseline and CJK glyphs in every font.
const RULE_OFFSET_RATIO = 0.9;
// Half a point, rounded up to pixels so that every rule is equally thick.
const RULE_WIDTH_POINTS = Math.ceil(PixelRatio.get() / 2) / PixelRatio.get();
const RULE_OPACITY = 0.17;
const THEME_RULE_OPACITY = 0.55;
const DOT_OPACITY = 0.38;
const DOTS_PER_IMAGE = 32;
const MARGIN_LINE_COLOR = 'rgba(229, 102, 107, 0.85)';
const MARGIN_LINE_GAP_UNITS = 2;
const MARGIN_TO_TEXT_UNITS = 6.5;

function getRuleColor(theme, paperColor) {
  if (theme.ruleColor && !isDarkColor(paperColor)) {
    return setColorOpacity(theme.ruleColor, THEME_RULE_OPACITY);
  }
  return setColorOpacity(getTextColor(theme, paperColor), RULE_OPACITY);
}

function renderRows(offsets, backgroundColor) {
  return offsets.map(top => (
    <View
      key={top}
      testID="pattern-row"
      style={[styles.row, {top, backgroundColor}]}
    />
  ));
}

function renderColumns(offsets, backgroundColor) {
  return offsets.map(left => (
    <View
      key={left}
      testID="pattern-column"
      style={[styles.column, {left, backgroundColor}]}
    />
  ));
}

function renderMarginLines(textX, scale) {
  const x = Math.max(0, textX - MARGIN_TO_TEXT_UNITS * scale);
  return renderColumns(
    [x, x + MARGIN_LINE_GAP_UNITS * scale],
    MARGIN_LINE_COLOR,
  );
}

// Not resizeMode="repeat": its tile cannot be scaled to the line height, and
// Android allocates a bitmap of the whole view for it.
function renderDots({rowOffsets, startX, endX, lineHeight, color}) {
  const width = DOTS_PER_IMAGE * lineHeight;
  const height = (DOT_ROW.height * width) / DOT_ROW.width;
  return createRange(startX, endX, width).flatMap(left =>
    rowOffsets.map(top => (
      <TrackedImage
        key={`${left}:${top}`}
        testID="pattern-dots"
        source={DOT_ROW.source}
        tintColor={color}
        style={[styles.dots, {left, top: top - height / 2, width, height}]}
      />
    )),
  );
}

/**
 * Draws `paperPattern` behind a `width` × `height` text area at the top left of
 * its parent. It extends sideways by the theme's `patternOutsets`, at the
 * paper's `scale`.
 */
export const PaperPattern = memo(function PaperPattern({
  themeId,
  colorHex,
  paperPattern,
  lineHeight,
  width,
  height,
  scale,
}) {
  const theme = getPaperTheme(themeId);
  const pattern =
    paperPattern === 'plain' ? theme.defaultPattern : paperPattern;
  if (pattern === 'plain') {
    return null;
  }
  const leftOutset = theme.patternOutsets.left * scale;
  const endX = leftOutset + width + theme.patternOutsets.right * scale;
  const startX = leftOutset % lineHeight;
  // The first rule belongs to the line above the text area.
  const topOutset = Math.round(lineHeight * (1 - RULE_OFFSET_RATIO));
  const rowOffsets = createRange(0, topOutset + height, lineHeight);
  const ruleColor = getRuleColor(theme, colorHex);
  const dotColor = setColorOpacity(getTextColor(theme, colorHex), DOT_OPACITY);
  const hasMarginLines = pattern === 'legal' && !theme.hasMarginLines;

  return (
    <View
      aria-hidden
      style={[
        styles.pattern,
        {
          left: -leftOutset,
          top: -topOutset,
          width: endX,
          height: topOutset + height,
        },
      ]}>
      {pattern === 'dot'
        ? renderDots({
            rowOffsets: rowOffsets.slice(1),
            startX,
            endX,
            lineHeight,
            color: dotColor,
          })
        : renderRows(rowOffsets, ruleColor)}
      {pattern === 'grid' &&
        renderColumns(createRange(startX, endX, lineHeight), ruleColor)}
      {hasMarginLines && renderMarginLines(leftOutset, scale)}
    </View>
  );
});

const styles = StyleSheet.create({
  pattern: {
    position: 'absolute',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  row: {position: 'absolute', left: 0, right: 0, height: RULE_WIDTH_POINTS},
  column: {position: 'absolute', top: 0, bottom: 0, width: RULE_WIDTH_POINTS},
  dots: {position: 'absolute'},
});
