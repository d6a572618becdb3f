import {
  createNoteRow,
  parseNoteRow,
} from '../../../server/src/notes/note_rows.js';

function createTransaction(account) {
  const {notes, syncVersion, noteCount} = account;
  const getRows = noteIds => noteIds.flatMap(id => notes.get(id) ?? []);

  return {
    counters: {syncVersion, noteCount},
    readMetadata: async noteIds => getRows(noteIds),
    readNotes: async noteIds => getRows(noteIds).map(parseNoteRow),
    async writeNotes(changedNotes, counters) {
      for (const note of changedNotes) {
        // Reinsertion keeps the Map in syncVersion order.
        notes.delete(note.id);
        notes.set(note.id, createNoteRow(note));
      }
      Object.assign(account, counters);
    },
  };
}

export function createMemoryNotes(tables) {
  let lock = Promise.resolve();

  return {
    async readChangedNotes(userId, {since, maxCount, maxBytes}) {
      const rows = [...tables.accounts.get(userId).notes.values()];
      const page = [];
      let pageBytes = 0;
      for (const row of rows.filter(({syncVersion}) => syncVersion > since)) {
        pageBytes += row.byteLength;
        if (page.length === maxCount || pageBytes > maxBytes) {
          break;
        }
        page.push(parseNoteRow(row));
      }
      return page;
    },

    runNoteTransaction(userId, callback) {
      const result = lock.then(() => {
        const account = tables.accounts.get(userId);
        return callback(account && createTransaction(account));
      });
      lock = Promise.allSettled([result]);
      return result;
    },
  };
}
