export async function waitForApp(page) {
  await page.waitForFunction(
    () => window.previewStore?.notes.loadState === 'loaded',
  );
}

/** `query` is the preview's query string, such as 'samples'. */
export async function openApp(page, query = '') {
  await page.goto(`/?app&${query}`);
  await waitForApp(page);
}

export async function restartApp(page) {
  await page.reload();
  await waitForApp(page);
}

/** Stores whole note records, as `buildNote` returns them. */
export function addNotes(page, notes) {
  return page.evaluate(
    json => window.previewStore.notes.putRecords(JSON.parse(json)),
    JSON.stringify(notes),
  );
}

export function flushNoteWrites(page) {
  return page.evaluate(() => window.previewStore.notes.flushWrites());
}

export function setDeviceSetting(page, name, value) {
  return page.evaluate(
    setting => window.previewDevice.setDeviceSetting(...setting),
    [name, value],
  );
}

export function emitDeviceEvent(page, type, payload) {
  return page.evaluate(
    event => window.previewDevice.emitDeviceEvent(...event),
    [type, payload],
  );
}

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function unlockPremium(page) {
  return setDeviceSetting(page, 'purchaseState', 'purchased');
}

export async function openSettings(page, query) {
  await openApp(page, query);
  await getButton(page, 'Settings').click();
}
