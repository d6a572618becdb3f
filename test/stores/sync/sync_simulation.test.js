import {runSimulation} from '../../support/sync_simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 5);
const SEEDS = Array.from({length: SEED_COUNT}, (_, index) => index + 1);

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['three devices', {deviceCount: 3, hasRestores: false}],
  ['three devices with restores', {deviceCount: 3, hasRestores: true}],
])('%s', (_, options) => {
  it.each(SEEDS)(
    'converge on the notes of the server (seed %i)',
    async seed => {
      const {deviceNotes, serverNotes} = await runSimulation({
        seed,
        ...options,
      });

      deviceNotes.forEach(notes => expect(notes).toEqual(serverNotes));
    },
  );

  it.each(SEEDS)('keep all text that no user removed (seed %i)', async seed => {
    const {missingTokens} = await runSimulation({seed, ...options});

    expect(missingTokens).toEqual([]);
  });
});

describe('one device', () => {
  it.each(SEEDS)('makes no conflicted copy (seed %i)', async seed => {
    const {uploadedTitles} = await runSimulation({
      seed,
      deviceCount: 1,
      hasRestores: false,
    });

    expect(uploadedTitles.join()).not.toMatch(/conflicted copy/i);
  });
});
