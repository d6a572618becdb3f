import {CARD_TEXT_SCALES, getCardSide} from '../../utils/board_geometry';
import {NoteCard} from '../note/note_card';

/** Draws `note` as a card of `cardSize`, at `scale` points per board unit. */
export function ScaledNoteCard({note, cardSize, scale}) {
  const side = getCardSide(cardSize) * scale;

  return (
    <NoteCard
      note={note}
      width={side}
      height={side}
      textScale={CARD_TEXT_SCALES[cardSize] * scale}
    />
  );
}
