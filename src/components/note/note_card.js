export function NoteCard() {
  return null;
}
