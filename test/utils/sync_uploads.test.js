import {
  getCursorAfterUpload,
  planUploadRetry,
  splitByByteLength,
} from '../../src/utils/sync_uploads';

const UPLOADS = [{id: 'a'}, {id: 'b'}];

describe('splitByByteLength', () => {
  it.each([
    [33, [[{id: 'a'}, {id: 'b'}]]],
    [32, [[{id: 'a'}], [{id: 'b'}]]],
    [1, [[{id: 'a'}], [{id: 'b'}]]],
  ])('splits a body of 33 bytes for maxBytes %i', (maxBytes, expected) => {
    expect(splitByByteLength(UPLOADS, maxBytes)).toEqual(expected);
  });
});

describe('planUploadRetry', () => {
  it('rejects the notes that the error names', () => {
    expect(planUploadRetry(UPLOADS, {status: 400, noteIds: ['a']})).toEqual({
      rejectedIds: ['a'],
      retryBatches: [[{id: 'b'}]],
    });
  });

  it('halves a batch that is too large', () => {
    expect(planUploadRetry(UPLOADS, {status: 413})).toEqual({
      rejectedIds: [],
      retryBatches: [[{id: 'a'}], [{id: 'b'}]],
    });
  });

  it('rejects a single note that is too large', () => {
    expect(planUploadRetry([{id: 'a'}], {status: 413})).toEqual({
      rejectedIds: ['a'],
      retryBatches: [],
    });
  });

  it.each([{}, {status: 503}, {status: 400, noteIds: ['unknown']}])(
    'has no plan for the error %j',
    error => {
      expect(planUploadRetry(UPLOADS, error)).toBeNull();
    },
  );
});

describe('getCursorAfterUpload', () => {
  it.each([
    [
      'advances over consecutive versions',
      [{syncVersion: 6}, {syncVersion: 7}],
      7,
    ],
    ['stays before a gap', [{syncVersion: 7}, {syncVersion: 8}], 5],
    ['ignores a conflict', [{conflict: {syncVersion: 6}}], 5],
  ])('%s', (_, results, expected) => {
    expect(getCursorAfterUpload(5, results)).toBe(expected);
  });
});
