import {getBlockText} from '@paperpin/protocol/note_fields';
import {memo} from 'react';
import {Platform, StyleSheet, Text, View} from 'react-native';

import {CardCheckbox} from './card_checkbox';

const OVERFLOW_MARK = '…';
// Android rounds a line height up to pixels, so a floating-point error above a
// whole pixel would add a pixel to every line.
const LINE_HEIGHT_EPSILON = Platform.OS === 'android' ? 0.01 : 0;

function renderRun({text, bold, italic, underline, strike}, index) {
  if (!bold && !italic && !underline && !strike) {
    return text;
  }
  return (
    <Text
      key={index}
      style={[
        bold && styles.bold,
        italic && styles.italic,
        underline && styles.underline,
        strike && styles.strike,
        underline && strike && styles.underlineStrike,
      ]}>
      {text}
    </Text>
  );
}

function getCheckBlockProps(block) {
  return {
    accessible: true,
    role: 'checkbox',
    'aria-checked': block.checked,
    'aria-label': getBlockText(block),
    style: styles.checkBlock,
  };
}

/** With `maxLineCount`, the block ends there with the overflow mark. */
export const CardBlock = memo(function CardBlock({
  index,
  block,
  content,
  maxLineCount,
  onMeasure,
}) {
  const {metrics, colors, textAlign} = content;
  const {fontFamily, fontSize, lineHeight} = metrics;
  const isCheckBlock = block.type === 'check';
  const isChecked = isCheckBlock && block.checked;
  const textStyle = {
    fontFamily,
    fontSize,
    lineHeight: lineHeight - LINE_HEIGHT_EPSILON,
    color: isChecked ? colors.checkedTextColor : colors.textColor,
    textAlign: isCheckBlock ? 'left' : textAlign,
    includeFontPadding: false,
  };
  const textProps = {
    allowFontScaling: false,
    textBreakStrategy: 'simple',
    style: textStyle,
  };
  const runs = block.runs.map(renderRun);
  const isTruncated = maxLineCount !== undefined;

  function handleLayout({nativeEvent}) {
    const lineCount = Math.round(nativeEvent.layout.height / lineHeight);
    // A block on a hidden screen measures 0.
    if (lineCount > 0) {
      onMeasure(index, lineCount);
    }
  }

  // The measured text is never truncated, or its height would hide the overflow.
  return (
    <View {...(isCheckBlock && getCheckBlockProps(block))}>
      {isCheckBlock && (
        <CardCheckbox isChecked={isChecked} metrics={metrics} colors={colors} />
      )}
      <View
        style={[
          isCheckBlock && styles.checkText,
          isTruncated && styles.clipped,
        ]}>
        <View
          testID="card-block"
          aria-hidden={isTruncated}
          onLayout={handleLayout}
          style={[{minHeight: lineHeight}, isTruncated && styles.invisible]}>
          <Text {...textProps}>{runs}</Text>
        </View>
        {isTruncated && (
          <Text {...textProps} numberOfLines={maxLineCount}>
            {runs}
            {OVERFLOW_MARK}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Widgets replace this rectangle on a toggle, so no glyph may extend past it.
  checkBlock: {flexDirection: 'row', overflow: 'hidden'},
  checkText: {flex: 1},
  clipped: {overflow: 'hidden'},
  invisible: {position: 'absolute', left: 0, right: 0, opacity: 0},
  bold: {fontWeight: 'bold'},
  italic: {fontStyle: 'italic'},
  underline: {textDecorationLine: 'underline'},
  strike: {textDecorationLine: 'line-through'},
  underlineStrike: {textDecorationLine: 'underline line-through'},
});
