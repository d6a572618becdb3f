import {getPaperTheme} from '../src/components/paper/paper_themes';
import {buildCheckBlock, buildParagraph} from '../test/fakes/note_builders';

const CHECK_BLOCK_PATTERN = /^\[([ x])\] (.*)/;

// One note for each theme, by theme id. "[ ] " and "[x] " start check blocks.
const SAMPLES = {
  classic: {
    title: 'Saturday',
    blockTexts: [
      '[x] Buy flowers',
      '[ ] Call Mum',
      '[ ] Water the fern',
      '[ ] Yoga at 5',
    ],
  },
  notebook: {
    title: '오늘 할 일',
    blockTexts: [
      '[x] 영어 단어 30개',
      '[x] 도서관 책 반납',
      '[ ] 수학 42쪽',
      '[ ] 저녁 산책',
    ],
  },
  receipt: {
    title: 'GROCERIES',
    blockTexts: [
      '[x] Oat milk x2',
      '[x] Sourdough',
      '[ ] Lemons',
      '[ ] Coffee beans',
    ],
    fontId: 'typewriter',
    textSize: 14,
  },
  kraft: {
    title: 'For Maya',
    blockTexts: ['Blue teapot from', 'the shop on', 'Mill Lane'],
  },
  hanji: {
    blockTexts: ['천천히 가도', '괜찮아,', '멈추지만', '않는다면'],
    fontId: 'brush',
    textSize: 21,
  },
  scroll: {
    blockTexts: ['行到水穷处', '坐看云起时'],
    fontId: 'brush',
    textSize: 20,
  },
  poster: {
    title: 'YARD SALE',
    blockTexts: ['Sunday 9–2', '14 Elm Street'],
    fontId: 'brush',
    textSize: 19,
  },
  talisman: {
    title: '합격 기원',
    blockTexts: ['만사형통'],
    fontId: 'brush',
    textSize: 22,
  },
  saekdong: {
    title: '설날 준비',
    blockTexts: ['[x] 기차표 예매', '[ ] 떡국 재료 사기', '[ ] 세뱃돈 봉투'],
  },
  newspaper: {
    title: 'BOOK CLUB',
    blockTexts: ['Thursday at Nina’s. Read to page 214. Bring cake.'],
    fontId: 'typewriter',
    textSize: 14,
  },
  airmail: {
    title: 'Lisbon, 14 May',
    blockTexts: ['[x] Book flights', '[ ] Renew passport', '[ ] Write to Inês'],
  },
  blueprint: {
    title: '書房改造',
    blockTexts: ['[x] 量窗戶尺寸', '[ ] 訂橡木層板', '[ ] 週六刷油漆'],
  },
  chiyogami: {
    title: '京都のお土産',
    blockTexts: ['[x] 八つ橋', '[ ] 宇治の抹茶', '[ ] 母に扇子'],
    fontId: 'brush',
    textSize: 16,
  },
  spring_couplet: {
    blockTexts: ['新春大吉', '阖家平安'],
    fontId: 'brush',
    textSize: 22,
  },
  cherry_blossom: {
    title: 'お花見の準備',
    blockTexts: ['[x] 場所取り', '[ ] お弁当を作る', '[ ] さくら餅'],
  },
  christmas: {
    title: 'Christmas Eve',
    blockTexts: ['[x] Wrap gifts', '[ ] Mince pies', '[ ] Carols at 7'],
  },
};

function parseBlock(blockText) {
  const match = CHECK_BLOCK_PATTERN.exec(blockText);
  return match
    ? buildCheckBlock(match[2], match[1] === 'x')
    : buildParagraph(blockText);
}

/** Returns the text and style of the sample on `themeId`. */
export function getSampleFields(themeId, overrides) {
  const {blockTexts = [], ...fields} = {...SAMPLES[themeId], ...overrides};
  return {
    themeId,
    colorHex: getPaperTheme(themeId).defaultColor,
    fontId: 'handwriting',
    body: {blocks: blockTexts.map(parseBlock)},
    ...fields,
  };
}
