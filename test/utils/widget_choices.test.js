import {addNoteChoice, getChosenNoteIds} from '../../src/utils/widget_choices';

describe('addNoteChoice', () => {
  const smallChoices = ['a', 'b', 'c'].map(noteId => ({noteId, size: 'small'}));

  it('replaces the note of a size', () => {
    const choices = smallChoices.reduce(addNoteChoice, []);

    expect(getChosenNoteIds(choices).small).toBe('c');
  });

  it('restores the previous note of a size that the new note leaves', () => {
    const choices = [...smallChoices, {noteId: 'c', size: 'large'}].reduce(
      addNoteChoice,
      [],
    );

    expect(getChosenNoteIds(choices)).toEqual({
      small: 'b',
      medium: null,
      large: 'c',
    });
  });

  it('drops choices before the previous one', () => {
    expect(smallChoices.reduce(addNoteChoice, [])).toHaveLength(2);
  });
});
