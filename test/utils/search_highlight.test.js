import {createMatchExcerpt} from '../../src/utils/search_highlight';

it.each([
  ['CAFE', 'Le Café noir', 'Café'],
  ['cafe', 'cafe\u0301 noir', 'cafe\u0301'],
  ['noir', 'Straße ﬁn noir', 'noir'],
  ['oat milk', 'Buy oat   milk', 'oat   milk'],
  ['ガス', '明日ｶﾞｽ代', 'ｶﾞｽ'],
  ['한ㄱ', '여름 한국 여행', '한국'],
  ['웅', '딸기 우유 사기', '우유'],
  ['할일', '오늘 할 일 목록', '할 일'],
  ['tea', '👩‍👩‍👧 tea', 'tea'],
])('maps the query %j in %j to %j', (query, text, expectedMatch) => {
  expect(createMatchExcerpt(text, query).match).toBe(expectedMatch);
});

it.each(['우유 Café ', '明日は'])(
  'finds a match after a long run of %j',
  word => {
    expect(createMatchExcerpt(`${word.repeat(500)}Zebra`, 'zebra').match).toBe(
      'Zebra',
    );
  },
);

it('starts at the block that contains the match', () => {
  expect(createMatchExcerpt('Milk\nSix eggs\n\nTea', 'eggs')).toEqual({
    prefix: 'Six ',
    match: 'eggs',
    suffix: ' · Tea',
  });
});

it('shortens a long prefix at a word boundary', () => {
  const text = 'A very large paper bag of strong white flour';

  expect(createMatchExcerpt(text, 'flour').prefix).toBe(
    '…bag of strong white ',
  );
});

it('bounds the suffix', () => {
  expect(createMatchExcerpt('a'.repeat(20000), 'a').suffix).toHaveLength(160);
});

it('returns the start of a text without a match', () => {
  expect(createMatchExcerpt('Milk\nEggs', 'tea')).toEqual({
    prefix: '',
    match: '',
    suffix: 'Milk · Eggs',
  });
});
