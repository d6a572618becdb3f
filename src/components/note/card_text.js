import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getCheckBlockRects, layOutExcerpt} from '../../utils/card_text';
import {PaperPattern} from '../paper/paper_pattern';
import {CardBlock} from './card_block';

/**
 * Draws a card's pattern and text. The first render measures the lines of each
 * block; the next ends overflowing text at a whole line.
 */
export function CardText({note, content, hasPendingImages, onReady}) {
  const {excerpt, metrics, textArea} = content;
  const {lineHeight} = metrics;
  const [lineCountsByIndex, setLineCountsByIndex] = useState({});

  const isMeasured = excerpt.blocks.every(
    (_, index) => index in lineCountsByIndex,
  );
  const lineCounts = excerpt.blocks.map(
    (_, index) => lineCountsByIndex[index] ?? 1,
  );
  const {lineRanges, visibleLineCount, requiredLineCount, isOverflowing} =
    layOutExcerpt(excerpt, lineCounts);
  const blocks = isMeasured
    ? excerpt.blocks.slice(0, lineRanges.length)
    : excerpt.blocks;
  const truncatedIndex = isMeasured && isOverflowing ? blocks.length - 1 : null;
  const isCentered = content.textAlign === 'center';
  const offsetY = isCentered
    ? (textArea.height - visibleLineCount * lineHeight) / 2
    : 0;
  const patternOffsetY = offsetY % lineHeight;

  const reportLayout = useEffectEvent(() =>
    onReady?.({
      blockRects: getCheckBlockRects(excerpt, lineRanges, {
        x: textArea.left,
        y: textArea.top + offsetY,
        width: textArea.width,
        height: lineHeight,
      }),
      isOverflowing,
      requiredHeight: Math.ceil(
        content.verticalInset + requiredLineCount * lineHeight,
      ),
    }),
  );

  useEffect(() => {
    if (isMeasured && !hasPendingImages) {
      reportLayout();
    }
  }, [content, hasPendingImages, isMeasured, lineCountsByIndex]);

  const recordLineCount = useCallback((index, lineCount) => {
    setLineCountsByIndex(counts =>
      counts[index] === lineCount ? counts : {...counts, [index]: lineCount},
    );
  }, []);

  return (
    <View style={[styles.textArea, textArea]}>
      <View style={[styles.pattern, {top: patternOffsetY}]}>
        <PaperPattern
          themeId={note.themeId}
          colorHex={note.colorHex}
          paperPattern={note.paperPattern}
          lineHeight={lineHeight}
          width={textArea.width}
          height={textArea.height - patternOffsetY}
          scale={content.paperScale}
        />
      </View>
      <View
        style={[
          StyleSheet.absoluteFill,
          isCentered && styles.centered,
          !isMeasured && styles.clipped,
        ]}>
        <View style={styles.blocks}>
          {blocks.map((block, index) => (
            <CardBlock
              key={index}
              index={index}
              block={block}
              content={content}
              maxLineCount={
                index === truncatedIndex
                  ? lineRanges[index].lineCount
                  : undefined
              }
              onMeasure={recordLineCount}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  textArea: {position: 'absolute'},
  pattern: {position: 'absolute', left: 0},
  // Absolute, because Yoga limits text in normal flow to its parent's height.
  blocks: {position: 'absolute', left: 0, right: 0},
  centered: {justifyContent: 'center'},
  clipped: {overflow: 'hidden'},
});
