const NOTE_URL_PATTERN = /^app:\/\/note\/([^/?#]+)/i;
const PAGE_URL_PATTERN = /^app:\/\/(premium|widgets|new)(?:[/?#]|$)/i;

export function createNoteUrl(noteId) {
  return `app://note/${noteId}`;
}

/** Returns `{type, noteId?}`, or null when `url` is not a link of this app. */
export function parseDeepLink(url) {
  const noteMatch = NOTE_URL_PATTERN.exec(url);
  if (noteMatch) {
    return {type: 'note', noteId: noteMatch[1].toLowerCase()};
  }
  const pageMatch = PAGE_URL_PATTERN.exec(url);
  return pageMatch ? {type: pageMatch[1].toLowerCase()} : null;
}
