import fc from 'fast-check';

import {mergeNotes} from '../../src/utils/note_merge';
import {buildChecklist, buildNote, buildRun} from '../fakes/note_builders';

const TEXTS = ['milk', 'eggs', 'rice'];
const BASE = buildNote({
  title: 'Shop',
  body: buildChecklist(TEXTS),
  updatedAt: 100,
});
const TEA_BODY = buildChecklist(['tea', ...TEXTS]);
const JAM_BODY = buildChecklist([...TEXTS, 'jam']);
const TOGGLED_BODY = buildChecklist(TEXTS, ['eggs']);

function applyBold(body) {
  return {
    blocks: body.blocks.map(block => ({
      ...block,
      runs: [buildRun(block.runs[0].text, {bold: true})],
    })),
  };
}

describe.each(['local', 'remote'])('mergeNotes when %s is later', laterSide => {
  function mergeChanges(earlierChanges, laterChanges, base = BASE) {
    const earlier = {...BASE, ...earlierChanges, updatedAt: 200};
    const later = {...BASE, ...laterChanges, updatedAt: 300};
    return laterSide === 'local'
      ? mergeNotes({base, local: later, remote: earlier})
      : mergeNotes({base, local: earlier, remote: later});
  }

  it.each([
    {title: 'Market'},
    {body: TEA_BODY},
    {themeId: 'hanji'},
    {fontId: 'brush'},
    {colorHex: '#BCDFF7'},
    {paperPattern: 'grid'},
    {textSize: 24},
    {attachment: 'pin'},
    {cardSize: 'L'},
    {x: 90},
    {starred: true},
    {deletedAt: 150},
  ])('takes a field that only the earlier side changed (%#)', changes => {
    expect(mergeChanges(changes, {}).note).toMatchObject(changes);
  });

  it('takes the later value of a field that both sides changed', () => {
    expect(mergeChanges({textSize: 12}, {textSize: 30}).note.textSize).toBe(30);
  });

  it('takes both coordinates from one side', () => {
    expect(mergeChanges({x: 90}, {y: 400}).note).toMatchObject({x: 16, y: 400});
  });

  it('has the later updatedAt', () => {
    expect(mergeChanges({starred: true}, {}).note.updatedAt).toBe(300);
  });

  it('derives plainText from the merged body', () => {
    const {note} = mergeChanges({body: TEA_BODY}, {starred: true});

    expect(note.plainText).toBe('tea\nmilk\neggs\nrice');
  });

  it.each([
    [
      'later toggles with earlier text',
      TEA_BODY,
      TOGGLED_BODY,
      buildChecklist(['tea', ...TEXTS], ['eggs']),
    ],
    [
      'earlier toggles with later text',
      TOGGLED_BODY,
      TEA_BODY,
      buildChecklist(['tea', ...TEXTS], ['eggs']),
    ],
    [
      'later toggles with earlier formatting',
      applyBold(BASE.body),
      TOGGLED_BODY,
      applyBold(TOGGLED_BODY),
    ],
    [
      'toggles of different blocks',
      TOGGLED_BODY,
      buildChecklist(TEXTS, ['rice']),
      buildChecklist(TEXTS, ['eggs', 'rice']),
    ],
    [
      'toggles of different blocks after the same text edit',
      buildChecklist(['tea', ...TEXTS], ['tea', 'eggs']),
      buildChecklist(['tea', ...TEXTS], ['rice']),
      buildChecklist(['tea', ...TEXTS], ['tea', 'eggs', 'rice']),
    ],
  ])('combines %s', (_, earlierBody, laterBody, expected) => {
    const {note} = mergeChanges({body: earlierBody}, {body: laterBody});

    expect(note.body).toEqual(expected);
  });

  it('prefers earlier text to later formatting', () => {
    const {note} = mergeChanges({body: TEA_BODY}, {body: applyBold(BASE.body)});

    expect(note.body).toEqual(TEA_BODY);
  });

  it('keeps the later text when both sides changed it', () => {
    const {note} = mergeChanges({body: TEA_BODY}, {body: JAM_BODY});

    expect(note.plainText).toBe('milk\neggs\nrice\njam');
  });

  it('returns the version whose text lost', () => {
    const {conflictingNote} = mergeChanges({body: TEA_BODY}, {body: JAM_BODY});

    expect(conflictingNote.plainText).toBe('tea\nmilk\neggs\nrice');
  });

  it('returns the version whose title lost', () => {
    const {conflictingNote} = mergeChanges({title: 'Market'}, {title: 'Mall'});

    expect(conflictingNote.title).toBe('Market');
  });

  it.each([
    ['the same text edit', {body: TEA_BODY}, {body: TEA_BODY}],
    ['the same title edit', {title: 'Mall'}, {title: 'Mall'}],
    ['a title edit against a text edit', {title: 'Mall'}, {body: TEA_BODY}],
    ['a text edit against a drag', {body: TEA_BODY}, {x: 90}],
    ['a text edit against a toggle', {body: TEA_BODY}, {body: TOGGLED_BODY}],
    ['a losing text that is empty', {body: {blocks: []}}, {body: TEA_BODY}],
  ])('finds no conflict in %s', (_, earlier, later) => {
    expect(mergeChanges(earlier, later).conflictingNote).toBeNull();
  });

  it('finds no conflict in any two sets of toggles', () => {
    const changes = fc
      .subarray(TEXTS)
      .map(checkedTexts => ({body: buildChecklist(TEXTS, checkedTexts)}));

    fc.assert(
      fc.property(changes, changes, (earlier, later) => {
        expect(mergeChanges(earlier, later).conflictingNote).toBeNull();
      }),
      {seed: 1},
    );
  });

  it('treats differing text as a conflict without a base', () => {
    const {conflictingNote} = mergeChanges({}, {body: TEA_BODY}, null);

    expect(conflictingNote.plainText).toBe('milk\neggs\nrice');
  });

  it('finds no conflict in equal text without a base', () => {
    const {conflictingNote} = mergeChanges({}, {body: TOGGLED_BODY}, null);

    expect(conflictingNote).toBeNull();
  });
});

describe('mergeNotes', () => {
  it('prefers local when updatedAt is equal', () => {
    const local = {...BASE, x: 50};
    const remote = {...BASE, x: 90};

    expect(mergeNotes({base: BASE, local, remote}).note.x).toBe(50);
  });

  it('keeps the unsynced fields of local', () => {
    const local = {...BASE, reminderId: 'reminder-1'};
    const remote = {...BASE, updatedAt: 200};

    expect(mergeNotes({base: BASE, local, remote}).note.reminderId).toBe(
      'reminder-1',
    );
  });
});
