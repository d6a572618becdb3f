import {memo, useMemo, useReducer} from 'react';
import {useTranslation} from 'react-i18next';

import {PendingImageContext} from '../paper/image_loading';
import {Paper} from '../paper/paper';
import {getCardContent} from './card_content';
import {CardText} from './card_text';

function addCounts(count, change) {
  return count + change;
}

/**
 * Draws `note` at `width` × `height` points.
 *
 * `onReady({blockRects, isOverflowing, requiredHeight})` fires once the text is
 * measured and every image has loaded, and again after each change. Pass it from
 * the first render. `blockRects` holds the visible checklist blocks. While
 * `isOverflowing`, `requiredHeight` exceeds `height` but is only a lower bound,
 * because text that cannot be visible is not measured.
 */
export const NoteCard = memo(function NoteCard({
  note,
  width,
  height,
  textScale = 1,
  isFullBleed = false,
  onReady,
}) {
  const {language} = useTranslation().i18n;
  const [pendingImageCount, addPendingCount] = useReducer(addCounts, 0);
  const content = useMemo(
    () =>
      getCardContent(note, {width, height, textScale, isFullBleed, language}),
    [note, width, height, textScale, isFullBleed, language],
  );

  return (
    <PendingImageContext value={onReady ? addPendingCount : null}>
      <Paper
        themeId={note.themeId}
        colorHex={note.colorHex}
        attachment={note.attachment}
        width={width}
        height={height}
        isFullBleed={isFullBleed}>
        <CardText
          key={content.layoutKey}
          note={note}
          content={content}
          hasPendingImages={pendingImageCount > 0}
          onReady={onReady}
        />
      </Paper>
    </PendingImageContext>
  );
});
