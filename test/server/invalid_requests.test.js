import {buildParagraphs} from '../fakes/note_builders';
import {createTestApi} from './support/test_api';
import {
  buildLargeNotes,
  buildWireNote,
  buildWireNotes,
} from './support/wire_notes';

const api = createTestApi();
let account;

beforeEach(async () => {
  account = await api.createAccount();
});

afterAll(() => api.close());

describe('authentication', () => {
  it.each([
    'GET /notes',
    'PUT /notes',
    'PUT /notes/1',
    'POST /auth/logout',
    'DELETE /account',
  ])('answers 401 to %s without a token', async route => {
    expect(await api.sendRequest(route)).toMatchObject({
      status: 401,
      body: {code: 'invalid_token'},
    });
  });
});

describe('a note', () => {
  it.each([
    ['id', {id: 'not-a-uuid'}],
    ['title', {title: 'a'.repeat(101)}],
    ['title', {title: undefined}],
    ['body', {body: buildParagraphs(['a'.repeat(20001)])}],
    ['body', {body: {blocks: Array(1001).fill(null)}}],
    ['body', {body: {blocks: [{runs: Array(5001).fill({})}]}}],
    ['body.blocks.0.type', {body: {blocks: [{type: 'image'}]}}],
    ['textSize', {textSize: 33}],
    ['updatedAt', {updatedAt: '2027-01-01'}],
    ['baseVersion', {baseVersion: -1}],
    ['purgedAt', {purgedAt: 1.5}],
  ])('is refused for an invalid %s', async (field, changes) => {
    const reply = await account.putNote(buildWireNote(changes));

    expect(reply).toMatchObject({status: 400, body: {field}});
  });

  it('is refused under the URL of another note', async () => {
    const [note, otherNote] = buildWireNotes(2);

    const reply = await api.sendRequest(`PUT /notes/${otherNote.id}`, {
      token: account.token,
      body: note,
    });

    expect(reply).toMatchObject({status: 400, body: {field: 'id'}});
  });
});

describe('a batch', () => {
  const [note, otherNote] = buildWireNotes(2);

  it.each([
    ['an invalid field', {...otherNote, x: null}, 'notes.1.x', [otherNote.id]],
    [
      'a duplicate id',
      {...note, id: note.id.toUpperCase()},
      'notes.1.id',
      [note.id],
    ],
    ['the value null', null, 'notes.1', []],
  ])('names the note with %s', async (_, invalidNote, field, noteIds) => {
    const reply = await account.putNotes([note, invalidNote]);

    expect(reply).toMatchObject({status: 400, body: {field, noteIds}});
  });

  it('is refused above 200 notes', async () => {
    const reply = await account.putNotes(buildWireNotes(201));

    expect(reply).toMatchObject({status: 400, body: {field: 'notes'}});
  });

  it('is refused above 4 MB', async () => {
    const reply = await account.putNotes(buildLargeNotes(35));

    expect(reply).toMatchObject({status: 413, body: {code: 'body_too_large'}});
  });
});

describe('a request', () => {
  it.each(['-1', '1.5', 'abc', '1e30', '1&since=2'])(
    'is refused with since=%s',
    async since => {
      expect(await account.getNotes(since)).toMatchObject({
        status: 400,
        body: {field: 'since'},
      });
    },
  );

  it.each([
    [400, 'application/json', '{"email":'],
    [400, 'application/json', ''],
    [400, 'application/json', 'null'],
    [400, 'text/plain', 'text'],
    [415, 'application/xml', '<email/>'],
  ])('gets %i for the %s body %j', async (status, contentType, body) => {
    const headers = {'content-type': contentType};

    const reply = await api.sendRequest('POST /auth/login', {headers, body});

    expect(reply).toMatchObject({status, body: {field: 'request'}});
  });

  it.each([
    ['not_found', 'GET /unknown'],
    ['invalid_request', 'PUT /notes/%zz'],
  ])('gets %s for %s', async (code, route) => {
    expect((await api.sendRequest(route)).body.code).toBe(code);
  });
});
