import {applyWidgetToggle} from '../../src/utils/widget_toggles';
import {
  buildChecklist,
  buildNote,
  buildParagraphs,
} from '../fakes/note_builders';
import {getCheckedStates} from '../support/checked_states';

const EGGS_TOGGLE = {blockIndex: 1, blockText: 'eggs', checked: true};

describe('applyWidgetToggle', () => {
  it.each([
    ['at blockIndex', ['milk', 'eggs'], [false, true]],
    ['that an insertion moved', ['tea', 'milk', 'eggs'], [false, false, true]],
    ['that a removal moved', ['eggs'], [true]],
    ['at blockIndex among duplicates', ['eggs', 'eggs'], [false, true]],
    [
      'nearest to blockIndex',
      ['a', 'b', 'eggs', 'eggs'],
      [false, false, true, false],
    ],
    ['first of two equally near', ['eggs', 'a', 'eggs'], [true, false, false]],
  ])('checks the block %s', (_, texts, expected) => {
    const note = buildNote({body: buildChecklist(texts)});

    expect(getCheckedStates(applyWidgetToggle(note, EGGS_TOGGLE))).toEqual(
      expected,
    );
  });

  it('unchecks a checked block', () => {
    const note = buildNote({body: buildChecklist(['milk', 'eggs'], ['eggs'])});

    const toggledNote = applyWidgetToggle(note, {
      ...EGGS_TOGGLE,
      checked: false,
    });

    expect(getCheckedStates(toggledNote)).toEqual([false, false]);
  });

  it.each([
    ['was reworded', buildChecklist(['milk', 'six eggs'])],
    ['became a paragraph', buildParagraphs(['milk', 'eggs'])],
    ['is already checked', buildChecklist(['milk', 'eggs'], ['eggs'])],
  ])('returns the same note when the block %s', (_, body) => {
    const note = buildNote({body});

    expect(applyWidgetToggle(note, EGGS_TOGGLE)).toBe(note);
  });

  it('does not mutate its argument', () => {
    const note = buildNote({body: buildChecklist(['milk', 'eggs'])});

    applyWidgetToggle(note, EGGS_TOGGLE);

    expect(getCheckedStates(note)).toEqual([false, false]);
  });
});
