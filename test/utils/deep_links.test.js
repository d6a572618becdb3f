import {parseDeepLink} from '../../src/utils/deep_links';

it.each([
  ['app://note/ab-12', {type: 'note', noteId: 'ab-12'}],
  ['app://note/AB-12/?source=widget', {type: 'note', noteId: 'ab-12'}],
  ['app://premium', {type: 'premium'}],
  ['app://widgets', {type: 'widgets'}],
  ['app://new', {type: 'new'}],
  ['app://note/', null],
  ['app://newsletter', null],
  ['https://example.com/note/ab-12', null],
])('parses %s as %j', (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});
