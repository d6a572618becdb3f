import {pickPortableFields} from '@paperpin/protocol/note_fields';

export function buildBackup(notes, overrides) {
  return JSON.stringify({
    format: 'paperpin-backup',
    formatVersion: 1,
    notes: notes.map(pickPortableFields),
    ...overrides,
  });
}

/** Resolves to the contents of the file that the app shares. */
export async function exportFile({store, sharing}) {
  await store.backup.exportBackup();
  return sharing.sharedItems.at(-1).contents;
}

export function importFile({store, filePicker}, contents) {
  filePicker.contents = contents;
  return store.backup.importBackup();
}
