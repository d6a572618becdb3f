import {expect, test} from '@playwright/test';

import {buildNote, buildParagraphs} from '../fakes/note_builders';
import {
  createCredentials,
  startTestServer,
} from '../server/support/test_server';
import {
  addNotes,
  getButton,
  openApp,
  setDeviceSetting,
  unlockPremium,
} from './support/app';
import {focusBodyEnd, leaveEditor, openNoteById} from './support/editor';

const NOTE = buildNote({title: 'Shop', body: buildParagraphs(['milk'])});

let server;
let pageA;
let pageB;

async function openSignIn(browser) {
  const context = await browser.newContext();
  const page = await context.newPage();
  await openApp(page);
  await unlockPremium(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', {name: 'Sync notes'}).click();
  return page;
}

async function submitCredentials(page, {email, password}, submitLabel) {
  const getField = label =>
    page.getByLabel(label, {exact: true}).filter({visible: true});
  await getField('Email').fill(email);
  await getField('Password').fill(password);
  await getButton(page, submitLabel).click();
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await getButton(page, 'Back').click();
}

async function appendText(page, text) {
  await openNoteById(page, NOTE.id);
  await focusBodyEnd(page);
  await page.keyboard.type(text);
  await leaveEditor(page);
}

function waitForUpload(page) {
  return page.waitForFunction(() =>
    window.previewStore.notes.getAllRecords().every(record => !record.dirty),
  );
}

async function pressSyncNow(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sync now').click();
  await getButton(page, 'Back').click();
}

test.beforeAll(async ({baseURL}) => {
  server = await startTestServer({port: Number(new URL(baseURL).port) + 1});
});

test.afterAll(() => server.stop());

test.beforeEach(async ({browser}) => {
  const credentials = createCredentials();
  [pageA, pageB] = await Promise.all([
    openSignIn(browser),
    openSignIn(browser),
  ]);
  await addNotes(pageA, [NOTE]);
  await getButton(pageA, 'Create an account').click();
  await expect(getButton(pageA, 'Create account')).toBeVisible();
  await submitCredentials(pageA, credentials, 'Create account');
  await submitCredentials(pageB, credentials, 'Sign in');
});

test.afterEach(() =>
  Promise.all([pageA, pageB].map(page => page.context().close())),
);

test('shows an edit on the other device after its next sync', async () => {
  await appendText(pageA, ' tea');
  await waitForUpload(pageA);

  await pressSyncNow(pageB);

  await expect(getButton(pageB, /milk tea/)).toBeVisible();
});

test('keeps the losing text when an offline edit conflicts', async () => {
  await setDeviceSetting(pageB, 'isOnline', false);
  await appendText(pageA, ' tea');
  await waitForUpload(pageA);
  await appendText(pageB, ' jam');

  await setDeviceSetting(pageB, 'isOnline', true);
  await waitForUpload(pageB);
  await pressSyncNow(pageA);

  await expect(getButton(pageA, /conflicted copy.*milk tea/)).toBeVisible();
});
