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
    minHeight: lineHeight,
    color: isChecked ? colors.checkedTextColor : colors.textColor,
  };

  function handleLayout({nativeEvent}) {
    const lineCount = Math.round(nativeEvent.layout.height / lineHeight);
    // The height of a hidden or truncated block says nothing about its text.
    if (lineCount > 0 && lineCount !== maxLineCount) {
      onMeasure(index, lineCount);
    }
  }

  return (
    <View
      testID="card-block"
      onLayout={handleLayout}
      {...(isCheckBlock && getCheckBlockProps(block))}>
      {isCheckBlock && (
        <CardCheckbox isChecked={isChecked} metrics={metrics} colors={colors} />
      )}
      <Text
        allowFontScaling={false}
        numberOfLines={maxLineCount}
        textBreakStrategy="simple"
        style={[
          styles.text,
          textStyle,
          isCheckBlock ? styles.checkText : {textAlign},
        ]}>
        {block.runs.map(renderRun)}
        {maxLineCount !== undefined && OVERFLOW_MARK}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  // Widgets replace this rectangle on a toggle, so no glyph may extend past it.
  checkBlock: {flexDirection: 'row', overflow: 'hidden'},
  text: {includeFontPadding: false},
  checkText: {flex: 1},
  bold: {fontWeight: 'bold'},
  italic: {fontStyle: 'italic'},
  underline: {textDecorationLine: 'underline'},
  strike: {textDecorationLine: 'line-through'},
  underlineStrike: {textDecorationLine: 'underline line-through'},
});
