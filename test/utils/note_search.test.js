import {prepareSearch, searchNotes} from '../../src/utils/note_search';
import {
  buildNote,
  buildNotes,
  buildParagraphs,
  buildRun,
} from '../fakes/note_builders';

function isFound(text, query) {
  const note = buildNote({body: buildParagraphs(text.split('\n'))});
  return searchNotes([note], query).length === 1;
}

it.each([
  ['MILK', 'Buy milk'],
  ['牛乳', '明日は牛乳を買う'],
  ['快递', '八点前取快递'],
  ['cafe', 'Café'],
  ['Café', 'cafe'],
  ['caf\u00E9', 'cafe\u0301'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ['ΟΔΟΣ', 'οδοστρωτήρας'],
  ["Nina's", 'Nina’s'],
  ['wifi', 'ＷｉＦｉ'],
  ['ＷｉＦｉ', 'wifi'],
  ['ガス', 'ｶﾞｽ'],
  ['ｶﾞｽ', 'ガス'],
  ['かぎ', 'かき\u3099'],
  ['한국', '한국'.normalize('NFD')],
  ['한국'.normalize('NFD'), '한국'],
  ['❤\uFE0F', '❤'],
  ['(a+b)*', 'sum (a+b)*2'],
])('finds %j in %j', (query, text) => {
  expect(isFound(text, query)).toBe(true);
});

it.each([
  ['oat milk', 'oat   milk'],
  [' oat  milk ', 'oat milk'],
  ['oat milk', 'oat\u00A0milk'],
  ['oat milk', 'oat\nmilk'],
  ['할일', '오늘 할 일'],
  ['할 일', '오늘할일'],
  ['3号柜', '东门 3 号柜'],
  ['牛乳\u3000パン', '牛乳パン'],
])('finds %j with the other spacing of %j', (query, text) => {
  expect(isFound(text, query)).toBe(true);
});

it.each([
  ['ㅎ', '한국'],
  ['하', '한국'],
  ['한', '한국'],
  ['한ㄱ', '한국'],
  ['한구', '한국'],
  ['웅', '우유'],
  ['닭', '달걀'],
  ['사고', '사과'],
  ['안', '않다'],
])('finds the half-typed %s in %s', (query, text) => {
  expect(isFound(text, query)).toBe(true);
});

it.each([
  ['かき', 'かぎ'],
  ['かぎ', 'かき'],
  ['ハン', 'パン'],
  ['meat', 'home at six'],
  ['강', '내가 오늘'],
  ['하나', '한아름'],
  ['.*', 'anything'],
  ['', 'anything'],
  [' ', 'two words'],
  ['\u0301', 'Café'],
])('does not find %j in %j', (query, text) => {
  expect(isFound(text, query)).toBe(false);
});

it('returns title matches in their given order', () => {
  const notes = ['Tea bags', 'Milk', 'Green tea'].map(title =>
    buildNote({title}),
  );

  expect(searchNotes(notes, 'tea').map(note => note.title)).toEqual([
    'Tea bags',
    'Green tea',
  ]);
});

it('ignores formatting', () => {
  const runs = [buildRun('pass', {bold: true}), buildRun('port')];
  const note = buildNote({
    body: {blocks: [{type: 'paragraph', checked: false, runs}]},
  });

  expect(searchNotes([note], 'passport')).toEqual([note]);
});

it('excludes trashed notes', () => {
  expect(searchNotes([buildNote({title: 'Tea', deletedAt: 1})], 'tea')).toEqual(
    [],
  );
});

it('searches the new text of an edited note', () => {
  const note = buildNote({title: 'Tea'});
  searchNotes([note], 'tea');

  expect(searchNotes([{...note, title: 'Milk'}], 'milk')).toHaveLength(1);
});

it('searches a list that was reordered in place', () => {
  const notes = [buildNote({title: 'Tea'}), buildNote({title: 'Milk'})];
  searchNotes(notes, 'tea');

  expect(searchNotes(notes.reverse(), 'tea')).toMatchObject([{title: 'Tea'}]);
});

describe('prepareSearch', () => {
  it('stops each call at its character budget', () => {
    const notes = buildNotes(3);

    expect(notes.map(() => prepareSearch(notes, 1))).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('spends no budget on notes that another list has cached', () => {
    const notes = buildNotes(3);
    prepareSearch(notes, Infinity);

    expect(prepareSearch([...notes], 1)).toBe(true);
  });
});
