import {
  hasCjkText,
  normalizeText,
  parseQuery,
  removeSpaces,
} from './search_text';

// Notes are immutable, so identity is a sufficient cache key.
const entriesByNote = new WeakMap();
// Parallel arrays, which scan twice as fast as an array of entries.
const textsByNoteList = new WeakMap();

function createEntry(note) {
  // Decided here, so that a scan reads only the cached text.
  if (note.deletedAt) {
    return {text: '', spacelessText: ''};
  }
  // No term contains a line feed, so none matches across title and body.
  const text = [note.title, note.plainText].map(normalizeText).join('\n');
  return {text, spacelessText: hasCjkText(text) ? removeSpaces(text) : ''};
}

/**
 * Normalises about `maxCharacterCount` more characters of `notes`, so that a
 * caller can spread the work over frames. Returns whether all are cached.
 */
export function prepareSearch(notes, maxCharacterCount) {
  if (!textsByNoteList.has(notes)) {
    textsByNoteList.set(notes, {
      cachedNotes: [],
      texts: [],
      spacelessTexts: [],
    });
  }
  const {cachedNotes, texts, spacelessTexts} = textsByNoteList.get(notes);
  let characterCount = 0;
  while (texts.length < notes.length && characterCount < maxCharacterCount) {
    const note = notes[texts.length];
    let entry = entriesByNote.get(note);
    if (!entry) {
      entry = createEntry(note);
      entriesByNote.set(note, entry);
      characterCount += entry.text.length;
    }
    cachedNotes.push(note);
    texts.push(entry.text);
    spacelessTexts.push(entry.spacelessText);
  }
  return texts.length === notes.length;
}

/** Returns the untrashed matches in their given order; none for a blank query. */
export function searchNotes(notes, query) {
  const {term, isSpaceless} = parseQuery(query);
  if (term === '') {
    return [];
  }
  prepareSearch(notes, Infinity);
  const {cachedNotes, texts, spacelessTexts} = textsByNoteList.get(notes);
  const searchedTexts = isSpaceless ? spacelessTexts : texts;
  const matches = [];
  for (let index = 0; index < notes.length; index++) {
    if (notes[index] !== cachedNotes[index]) {
      // The caller has changed `notes` in place.
      textsByNoteList.delete(notes);
      return searchNotes(notes, query);
    }
    if (searchedTexts[index].includes(term)) {
      matches.push(notes[index]);
    }
  }
  return matches;
}
