import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';
import {when} from 'mobx';

import {HOUR_MS} from '../src/utils/durations';
import {createNoteRecord} from '../src/utils/note_records';
import {getSampleFields} from './sample_note_fields';

const ID_PREFIX = '5a3b1e00-0000-4000-8000-00000000';
const REMINDER_TIME = {hours: 16, minutes: 30, seconds: 0, milliseconds: 0};

// Front to back. A card's rotation follows from its id.
const BOARD_CARDS = [
  {
    idSuffix: '1400',
    themeId: 'classic',
    x: 20,
    y: 24,
    attachment: 'pin',
    starred: true,
  },
  {
    idSuffix: '1401',
    themeId: 'classic',
    cardSize: 'S',
    x: 228,
    y: 322,
    title: '取快递',
    blockTexts: ['东门 3 号柜', '八点前'],
    textSize: 22,
    colorHex: '#BDEBD5',
    attachment: 'tape',
  },
  {
    idSuffix: '1600',
    themeId: 'talisman',
    textSize: 23,
    cardSize: 'S',
    x: 262,
    y: 196,
  },
  {idSuffix: '1661', themeId: 'hanji', x: 198, y: 458},
  {idSuffix: '1700', themeId: 'receipt', x: 20, y: 432, attachment: 'clip'},
  {
    idSuffix: '1790',
    themeId: 'airmail',
    cardSize: 'L',
    x: 15,
    y: 212,
    textSize: 18,
    blockTexts: [
      '[x] Book flights',
      '[x] Flat in Alfama',
      '[ ] Renew passport',
      '[ ] Write to Inês',
    ],
  },
  {idSuffix: '1840', themeId: 'cherry_blossom', x: 194, y: 28},
  {idSuffix: '1881', themeId: 'saekdong', x: 28, y: 644},
  {idSuffix: '1910', themeId: 'chiyogami', cardSize: 'S', x: 240, y: 650},
  {
    idSuffix: '2100',
    themeId: 'notebook',
    cardSize: 'L',
    x: 18,
    y: 836,
    blockTexts: [
      '[x] 영어 단어 30개',
      '[x] 도서관 책 반납',
      '[ ] 수학 문제집 42쪽',
      '[ ] 생일 선물 고르기',
      '[ ] 화분에 물 주기',
      '[ ] 저녁에 한강 산책',
    ],
    textSize: 18,
  },
  {idSuffix: '3200', themeId: 'spring_couplet', cardSize: 'S', x: 262, y: 792},
  {
    idSuffix: '3700',
    themeId: 'kraft',
    cardSize: 'S',
    x: 264,
    y: 936,
    textSize: 20,
    blockTexts: ['The blue', 'teapot'],
  },
  {idSuffix: '3760', themeId: 'blueprint', x: 18, y: 1092},
  {idSuffix: '4100', themeId: 'scroll', x: 202, y: 1084},
  {idSuffix: '4117', themeId: 'newspaper', x: 20, y: 1282},
  {idSuffix: '5400', themeId: 'christmas', x: 202, y: 1278},
  {idSuffix: '5440', themeId: 'poster', x: 104, y: 1472},
];

/** Returns the note records of the sample Board, which shows every theme. */
function createSampleNotes(now) {
  return BOARD_CARDS.map(({idSuffix, themeId, ...overrides}, index) =>
    createNoteRecord(
      {id: ID_PREFIX + idSuffix, ...getSampleFields(themeId, overrides)},
      now - (index + 1) * HOUR_MS,
    ),
  );
}

function getNextReminderTime(now) {
  const todayTime = set(now, REMINDER_TIME);
  return (todayTime > now ? todayTime : addDays(todayTime, 1)).getTime();
}

/** Adds the samples once: a reload keeps their edits and deletions. */
export async function addSampleNotes(store) {
  await when(() => store.notes.loadState !== 'loading');
  const now = Date.now();
  const notes = createSampleNotes(now);
  if (
    store.notes.loadState === 'failed' ||
    store.notes.getRecord(notes[0].id)
  ) {
    return;
  }
  await store.notes.putRecords(notes);
  await store.reminders.setReminder(notes[0].id, getNextReminderTime(now));
}
