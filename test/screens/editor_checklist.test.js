import {act} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {buildChecklist} from '../fakes/note_builders';
import {
  focusBody,
  getCommandCalls,
  getNativeInput,
  getShownBody,
  renderEditor,
} from '../support/editor_driver';
import {fakeInputOptions} from '../support/fake_enriched_html';
import {advanceTime} from '../support/screen_actions';

beforeEach(() => jest.useFakeTimers());

/** `texts` are the check blocks after the key; `caretIndex` starts the new one. */
async function pressReturnInChecklist(texts, caretIndex) {
  await renderEditor();
  await focusBody();
  const input = getNativeInput();
  const items = texts.map(text => `<li>${text}</li>`).join('');
  await act(async () => {
    input.emitFormatState(['checkboxList']);
    input.pressKey('Enter');
    input.enterHtml(`<html><ul data-type="checkbox">${items}</ul></html>`);
    input.moveCaret(getInputOffset(texts, caretIndex));
  });
}

// iOS counts the zero-width space that anchors an empty check block.
function getInputOffset(texts, caretIndex) {
  const anchorCount = texts
    .slice(0, caretIndex + 1)
    .filter(text => !text).length;
  const offset = texts.slice(0, caretIndex).join('\n').length + 1;
  return Platform.OS === 'ios' ? offset + anchorCount : offset;
}

describe('Return on an empty check block', () => {
  it('adds no block', async () => {
    await pressReturnInChecklist(['milk', '', '', 'eggs'], 2);

    expect(getShownBody()).toEqual(buildChecklist(['milk', '', 'eggs']));
  });

  it('removes the checkbox of that block', async () => {
    await pressReturnInChecklist(['milk', '', ''], 2);

    expect(getNativeInput().commands.slice(-2)).toEqual([
      {name: 'setSelection', args: [5, 5]},
      {name: 'toggleCheckboxList', args: [false]},
    ]);
  });
});

it.each([
  ['after text', ['milk', ''], 1],
  ['before text', ['', '', 'milk'], 2],
  ['above an empty check block', ['milk', '', ''], 1],
])('Return %s extends the checklist', async (_, texts, caretIndex) => {
  await pressReturnInChecklist(texts, caretIndex);

  expect(getCommandCalls('setValue')).toEqual([]);
});

describe('a toggle that arrives before the input has loaded', () => {
  const checkedBody = buildChecklist(['milk'], ['milk']);

  beforeEach(() => {
    fakeInputOptions.loadDelayMs = 400;
  });
  afterEach(() => {
    fakeInputOptions.loadDelayMs = 0;
  });

  async function toggleDuringLoad() {
    const app = await renderEditor({body: buildChecklist(['milk'])});
    await act(async () =>
      app.store.notes.updateNote(app.note.id, {body: checkedBody}),
    );
    await advanceTime(2000);
    return app;
  }

  it('stays in the stored note', async () => {
    const {getStoredNote} = await toggleDuringLoad();

    expect(getStoredNote().body).toEqual(checkedBody);
  });

  it('is shown in the input', async () => {
    await toggleDuringLoad();

    expect(getShownBody()).toEqual(checkedBody);
  });
});
