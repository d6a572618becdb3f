import {getCardSide} from '../../utils/board_geometry';
import {DeferredPicture} from './deferred_picture';
import {NoteCard} from './note_card';

const SIZE_POINTS = 64;
const TEXT_SCALE = SIZE_POINTS / getCardSide('M');

export function NoteThumbnail({note}) {
  return (
    <DeferredPicture size={SIZE_POINTS}>
      <NoteCard
        note={note}
        width={SIZE_POINTS}
        height={SIZE_POINTS}
        textScale={TEXT_SCALE}
      />
    </DeferredPicture>
  );
}
