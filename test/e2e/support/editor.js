import {expect} from '@playwright/test';

import {addNotes, getButton} from './app';

export function getTitleInput(page) {
  return page.getByTestId('title-input');
}

export function getBodyInput(page) {
  return page.locator('.eti-editor [contenteditable="true"]');
}

/** Locates one element per block of the body. */
export function getBodyBlocks(page) {
  return getBodyInput(page).locator('p');
}

export function getEditorCheckbox(page, text) {
  return getBodyInput(page)
    .locator('li', {hasText: text})
    .getByRole('checkbox');
}

export function getFormatButton(page, name) {
  return page.getByRole('switch', {name, exact: true});
}

export async function openNewNote(page) {
  await getButton(page, 'New note').first().click();
  await expect(getBodyInput(page)).toBeFocused();
}

export async function openNoteById(page, noteId) {
  await page.evaluate(
    id => window.previewStore.links.openUrl(`app://note/${id}`),
    noteId,
  );
  // Tiptap loads the default value in a later task.
  await expect(getBodyInput(page)).toHaveJSProperty(
    'editor.isInitialized',
    true,
  );
}

/** Stores `note`, a result of `buildNote`, and opens it in the Editor. */
export async function openStoredNote(page, note) {
  await addNotes(page, [note]);
  await openNoteById(page, note.id);
}

export async function focusBodyEnd(page) {
  await getBodyBlocks(page).last().click();
  await page.keyboard.press('ControlOrMeta+End');
}

export async function leaveEditor(page) {
  await getButton(page, 'Back').click();
  await expect(getBodyInput(page)).toHaveCount(0);
}

/** `dataByType` maps MIME types to clipboard contents. */
export function pasteIntoBody(page, dataByType) {
  return getBodyInput(page).evaluate((input, entries) => {
    const clipboardData = new DataTransfer();
    entries.forEach(entry => clipboardData.setData(...entry));
    input.dispatchEvent(
      new ClipboardEvent('paste', {clipboardData, cancelable: true}),
    );
  }, Object.entries(dataByType));
}

/** Returns an input method that sends real composition events. */
export async function createInputMethod(page) {
  const session = await page.context().newCDPSession(page);
  return {
    composeText: text =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    commitText: text => session.send('Input.insertText', {text}),
  };
}
