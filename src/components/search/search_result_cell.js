import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';

import {SIZES} from '../../theme/metrics';
import {NoteCell} from '../cells/note_cell';
import {Icon} from '../controls/icon';
import {useOpenNote} from '../hooks/use_open_note';
import {HighlightedText} from './highlighted_text';

export const SearchResultCell = memo(function SearchResultCell({note, query}) {
  const openNote = useOpenNote();
  const title = note.title.trim();
  const text = note.plainText.trim();

  return (
    <NoteCell
      note={note}
      accessory={
        <Icon icon={ChevronRight} color="secondary" size={SIZES.smallIcon} />
      }
      onPress={() => openNote(note.id)}>
      {title !== '' && (
        <HighlightedText
          text={title}
          query={query}
          variant="bodyStrong"
          numberOfLines={2}
        />
      )}
      {text !== '' && (
        <HighlightedText
          text={text}
          query={query}
          variant="secondary"
          color={title === '' ? 'text' : 'secondary'}
          numberOfLines={2}
        />
      )}
    </NoteCell>
  );
});
