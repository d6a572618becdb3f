import {buildChecklist, buildParagraphs} from '../fakes/note_builders';
import {buildShoppingNote, NOTE_ID} from '../support/shopping_note';
import {
  createBoundWidgetStorage,
  readNoteFile,
  writeBindings,
} from '../support/widget_files';
import {createWidgetTestStore} from '../support/widget_store';

const ALL_SIZES = ['158x158', '338x158', '338x354'];

beforeEach(() => jest.useFakeTimers());

function getImageSizes(widgetStorage) {
  const {images} = readNoteFile(widgetStorage);
  return images.map(({width, height}) => `${width}x${height}`);
}

async function createCapturedStore() {
  const app = await createWidgetTestStore();
  await app.store.widgets.flushSnapshots();
  app.imageCapture.requests = [];
  return app;
}

/** Holds the next capture until the returned function is called. */
function suspendNextCapture(imageCapture) {
  const {captureView} = imageCapture;
  let resumeCapture;
  const resumption = new Promise(resolve => {
    resumeCapture = resolve;
  });
  imageCapture.captureView = async (...parameters) => {
    imageCapture.captureView = captureView;
    await resumption;
    return captureView(...parameters);
  };
  return resumeCapture;
}

describe('scheduling', () => {
  it('captures only the bound size while the Editor is open', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();

    store.editor.openNote(NOTE_ID);
    await jest.advanceTimersByTimeAsync(10000);

    expect(getImageSizes(widgetStorage)).toEqual(['158x158']);
  });

  it('captures the other sizes after the Editor closes', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();
    store.editor.openNote(NOTE_ID);
    await jest.advanceTimersByTimeAsync(10000);

    store.editor.closeNote();
    await jest.advanceTimersByTimeAsync(10000);

    expect(getImageSizes(widgetStorage)).toEqual(ALL_SIZES);
  });

  it('captures at once when the app leaves the foreground', async () => {
    const {appState, widgetStorage} = await createWidgetTestStore();

    await appState.setActive(false);

    expect(getImageSizes(widgetStorage)).toEqual(ALL_SIZES);
  });

  it.each([
    [true, ALL_SIZES],
    [false, []],
  ])(
    'with hasSystemPicker %s, captures an unbound note at %j',
    async (hasSystemPicker, expectedSizes) => {
      const widgetStorage = createBoundWidgetStorage([], {hasSystemPicker});
      await createWidgetTestStore({widgetStorage});

      await jest.advanceTimersByTimeAsync(10000);

      expect(getImageSizes(widgetStorage)).toEqual(expectedSizes);
    },
  );

  it('captures the real size of a resized widget on resume', async () => {
    const {appState, widgetStorage} = await createCapturedStore();
    writeBindings(widgetStorage, [{width: 250.4, height: 189.6}]);

    await appState.setActive(true);
    await jest.advanceTimersByTimeAsync(250);

    expect(getImageSizes(widgetStorage)).toContain('250x190');
  });

  it('captures an image again after its file is lost', async () => {
    const {appState, widgetStorage} = await createCapturedStore();
    const path = `images/${readNoteFile(widgetStorage).images[0].checkedName}`;
    widgetStorage.files.delete(path);

    await appState.setActive(true);
    await jest.advanceTimersByTimeAsync(250);

    expect(widgetStorage.files.has(path)).toBe(true);
  });

  it.each([
    ['checked state', {body: buildChecklist(['milk', 'eggs'], ['eggs'])}],
    ['position', {x: 120, y: 300}],
    ['star', {starred: true}],
  ])('captures nothing after a change of %s', async (_, changes) => {
    const {store, imageCapture} = await createCapturedStore();

    store.notes.updateNote(NOTE_ID, changes);
    await store.widgets.flushSnapshots();

    expect(imageCapture.requests).toEqual([]);
  });

  it('captures one image per size for a note without a checklist', async () => {
    const notes = [buildShoppingNote({body: buildParagraphs(['milk'])})];
    const {store, imageCapture} = await createWidgetTestStore({notes});

    await store.widgets.flushSnapshots();

    expect(imageCapture.requests).toHaveLength(3);
  });
});

describe('image files', () => {
  it('writes images before the note file that names them', async () => {
    const {widgetStorage} = await createWidgetTestStore();
    widgetStorage.writtenPaths = [];

    await jest.advanceTimersByTimeAsync(250);

    const directories = widgetStorage.writtenPaths.map(
      path => path.split('/')[0],
    );
    expect(directories).toEqual(['images', 'images', 'notes']);
  });

  it('lists no outdated image before an edit is captured', async () => {
    const {store, widgetStorage} = await createCapturedStore();

    store.notes.updateNote(NOTE_ID, {title: 'Market'});
    await jest.advanceTimersByTimeAsync(0);

    expect(readNoteFile(widgetStorage).images).toEqual([]);
  });

  it('deletes the images of earlier text', async () => {
    const {store, widgetStorage} = await createCapturedStore();

    store.notes.updateNote(NOTE_ID, {title: 'Market'});
    await store.widgets.flushSnapshots();

    expect(await widgetStorage.listFiles('images')).toHaveLength(6);
  });

  it.each([
    ['edited', {title: 'Market'}, 2],
    ['deleted', {deletedAt: 1800000000000}, 0],
  ])(
    'writes only current images for a note %s during its capture',
    async (_, changes, expectedCount) => {
      const {store, imageCapture, widgetStorage} =
        await createWidgetTestStore();
      const resumeCapture = suspendNextCapture(imageCapture);
      await jest.advanceTimersByTimeAsync(250);

      store.notes.updateNote(NOTE_ID, changes);
      resumeCapture();
      await jest.advanceTimersByTimeAsync(0);

      expect(
        widgetStorage.writtenPaths.filter(path => path.endsWith('.jpg')),
      ).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['succeeds', null],
    ['fails', new Error('ENOSPC')],
  ])('releases the temporary files when the copy %s', async (_, writeError) => {
    const {imageCapture, widgetStorage} = await createWidgetTestStore();
    widgetStorage.writeError = writeError;

    await jest.advanceTimersByTimeAsync(250);

    expect([...imageCapture.unreleasedUris]).toEqual([]);
  });
});

describe('failed captures', () => {
  it('continues after a capture that hangs', async () => {
    const {imageCapture, widgetStorage} = await createWidgetTestStore();
    suspendNextCapture(imageCapture);

    await jest.advanceTimersByTimeAsync(20000);

    expect(getImageSizes(widgetStorage)).toEqual(ALL_SIZES);
  });

  it('publishes an edit while a capture hangs', async () => {
    const {store, imageCapture, widgetStorage} = await createWidgetTestStore();
    suspendNextCapture(imageCapture);
    await jest.advanceTimersByTimeAsync(250);

    store.notes.updateNote(NOTE_ID, {title: 'Market'});
    await jest.advanceTimersByTimeAsync(0);

    expect(readNoteFile(widgetStorage).title).toBe('Market');
  });

  it('releases a capture that finishes after its timeout', async () => {
    const {imageCapture} = await createWidgetTestStore();
    const resumeCapture = suspendNextCapture(imageCapture);
    await jest.advanceTimersByTimeAsync(20000);

    resumeCapture();
    await jest.advanceTimersByTimeAsync(0);

    expect([...imageCapture.unreleasedUris]).toEqual([]);
  });

  it('stops after two failures per image', async () => {
    const {imageCapture} = await createWidgetTestStore();
    imageCapture.captureView = jest
      .fn()
      .mockRejectedValue(new Error('No view'));

    await jest.advanceTimersByTimeAsync(60000);

    expect(imageCapture.captureView).toHaveBeenCalledTimes(6);
  });

  it('tries again on resume', async () => {
    const {appState, imageCapture, widgetStorage} =
      await createWidgetTestStore();
    imageCapture.error = new Error('No view');
    await appState.setActive(false);

    imageCapture.error = null;
    await appState.setActive(true);
    await jest.advanceTimersByTimeAsync(250);

    expect(getImageSizes(widgetStorage)).toEqual(['158x158']);
  });
});
