import {isTombstone} from '@paperpin/protocol/note_fields';

import {truncateText} from './graphemes';

const MAX_EXCERPT_LENGTH = 60;

/** Returns the title, or else the start of the text on one line. */
export function getNotificationText(note) {
  const text = note.plainText.trim().replace(/\s+/g, ' ');
  return note.title.trim() || truncateText(text, MAX_EXCERPT_LENGTH);
}

/** Returns the state that `reminder` must have, given its `note` and `now`. */
export function getReminderState(reminder, note, now) {
  const isInFuture = reminder.fireAt > now;
  if (note.deletedAt !== null) {
    return 'cancelled';
  }
  if (reminder.state === 'cancelled') {
    return isInFuture ? 'scheduled' : 'cancelled';
  }
  return isInFuture ? reminder.state : 'fired';
}

/** Returns whether a change to a note record affects its reminder. */
export function isReminderAffected({previous, current}) {
  return (
    isTombstone(current) ||
    previous?.deletedAt !== current.deletedAt ||
    getNotificationText(previous) !== getNotificationText(current)
  );
}
