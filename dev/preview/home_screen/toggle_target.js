import {getBlockText} from '@paperpin/protocol/note_fields';

import {useDeviceSetting} from '../preview_device';
import {writeToggle} from './shared_directory';

/** An older system has no targets, so a tap on a block opens the note. */
export function ToggleTarget({note, blockIndex, style}) {
  const isOlderSystem = useDeviceSetting('isOlderSystem');
  const block = note.body.blocks[blockIndex];
  const blockText = getBlockText(block);
  if (isOlderSystem) {
    return null;
  }

  function toggleBlock() {
    writeToggle({
      noteId: note.id,
      blockIndex,
      blockText,
      noteUpdatedAt: note.updatedAt,
      checked: !block.checked,
    });
  }

  return (
    <button
      className="widget-target"
      role="checkbox"
      aria-label={blockText}
      aria-checked={block.checked}
      style={style}
      onClick={toggleBlock}
    />
  );
}
