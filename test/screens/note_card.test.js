// Runs as iOS and as Android, which report the loading of images differently.
import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';

import {NoteCard} from '../../src/components/note/note_card';
import {createI18n} from '../../src/locales';
import {
  buildCheckBlock,
  buildChecklist,
  buildNote,
  buildParagraph,
  buildParagraphs,
} from '../fakes/note_builders';
import {
  completeCardLayout,
  loadCardImages,
  measureCardBlocks,
} from '../support/card_layout';

const i18n = createI18n('en');
const SIX_ITEMS = ['Milk', 'Eggs', 'Rice', 'Tea', 'Salt', 'Soap'];

// The classic text area is 143 × 132 at (17, 22): five lines of 24 points.
function createCard(fields, cardProps) {
  const note = buildNote({textSize: 16, ...fields});
  return (
    <I18nextProvider i18n={i18n}>
      <NoteCard note={note} width={176} height={176} {...cardProps} />
    </I18nextProvider>
  );
}

function renderCard(fields, cardProps) {
  const onReady = jest.fn();
  render(createCard(fields, {onReady, ...cardProps}));
  return onReady;
}

function measureCard(fields, lineCounts) {
  const onReady = renderCard(fields);
  completeCardLayout(lineCounts);
  return onReady.mock.lastCall[0];
}

describe('text', () => {
  it('sets the title in bold', () => {
    renderCard({title: 'Saturday'});

    expect(screen.getByText('Saturday')).toHaveStyle({fontWeight: 'bold'});
  });

  it.each([
    [{bold: true}, {fontWeight: 'bold'}],
    [{italic: true}, {fontStyle: 'italic'}],
    [{underline: true}, {textDecorationLine: 'underline'}],
    [{strike: true}, {textDecorationLine: 'line-through'}],
    [
      {underline: true, strike: true},
      {textDecorationLine: 'underline line-through'},
    ],
  ])('styles a run with %j', (formats, expectedStyle) => {
    renderCard({body: {blocks: [buildParagraph('Milk', formats)]}});

    expect(screen.getByText('Milk')).toHaveStyle(expectedStyle);
  });

  it('uses one family for the whole note', () => {
    renderCard({
      title: '장보기',
      body: buildParagraphs(['Milk']),
      fontId: 'handwriting',
    });

    expect(screen.getByText('Milk')).toHaveStyle({
      fontFamily: 'Paperpin Hand KO',
    });
  });

  it('scales by textScale', () => {
    renderCard({body: buildParagraphs(['Milk'])}, {textScale: 0.5});

    expect(screen.getByText('Milk')).toHaveStyle({fontSize: 8});
  });

  it('ignores the system font scale', () => {
    renderCard({body: buildParagraphs(['Milk'])});

    expect(screen.getByText('Milk')).toHaveProp('allowFontScaling', false);
  });

  it.each([
    ['Milk', true],
    ['Eggs', false],
  ])('exposes %s to screen readers with checked %s', (name, checked) => {
    renderCard({body: buildChecklist(['Milk', 'Eggs'], ['Milk'])});

    expect(screen.getByRole('checkbox', {name, checked})).toBeOnTheScreen();
  });
});

describe('overflow', () => {
  it('adds no mark to text that fills the card', () => {
    measureCard({body: buildParagraphs(['Milk', 'Eggs'])}, [2, 3]);

    expect(screen.queryByText(/…/)).toBeNull();
  });

  it('marks the last visible block', () => {
    measureCard({body: buildParagraphs(SIX_ITEMS)});

    expect(screen.getByText(/…/)).toHaveTextContent('Salt…');
  });

  it('ends a long block at a whole line', () => {
    measureCard({body: buildParagraphs(['Milk', 'Eggs'])}, [2, 7]);

    expect(screen.getByText('Eggs…')).toHaveProp('numberOfLines', 3);
  });

  it('removes the blocks below the last line', () => {
    measureCard({body: buildParagraphs(['Milk', 'Eggs'])}, [5, 1]);

    expect(screen.queryByText('Eggs')).toBeNull();
  });

  it('removes the mark when the text rewraps to fit', () => {
    measureCard({body: buildParagraphs(['Milk'])}, [6]);

    measureCardBlocks([5]);

    expect(screen.queryByText(/…/)).toBeNull();
  });
});

describe('onReady', () => {
  it.each([
    ['textures', measureCardBlocks],
    ['the text layout', loadCardImages],
  ])('waits for %s', (_, sendOtherEvents) => {
    const onReady = renderCard({title: 'Saturday'});

    sendOtherEvents();

    expect(onReady).not.toHaveBeenCalled();
  });

  it('waits for the image of a new attachment', () => {
    const onReady = renderCard({title: 'Saturday'});
    completeCardLayout();

    screen.rerender(
      createCard({title: 'Saturday', attachment: 'pin'}, {onReady}),
    );
    measureCardBlocks();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('fires again after a block is checked', () => {
    const onReady = renderCard({body: buildChecklist(['Milk'])});
    completeCardLayout();

    screen.rerender(
      createCard({body: buildChecklist(['Milk'], ['Milk'])}, {onReady}),
    );

    expect(onReady).toHaveBeenCalledTimes(2);
  });

  it('fires for an empty note', () => {
    expect(measureCard({})).toMatchObject({
      blockRects: [],
      isOverflowing: false,
    });
  });

  it('reports a rectangle for each checklist block', () => {
    const blocks = [
      buildCheckBlock('Milk'),
      buildParagraph('Later'),
      buildCheckBlock('Eggs'),
    ];

    const {blockRects} = measureCard({title: 'Shop', body: {blocks}}, [1, 2]);

    expect(blockRects).toEqual([
      {blockIndex: 0, x: 17, y: 46, width: 143, height: 48},
      {blockIndex: 2, x: 17, y: 118, width: 143, height: 24},
    ]);
  });

  it('reports only the visible lines of a block', () => {
    const {blockRects} = measureCard({body: buildChecklist(SIX_ITEMS)}, [4, 3]);

    expect(blockRects.map(rect => rect.height)).toEqual([96, 24]);
  });

  it('reports vertically centred rectangles on a centred theme', () => {
    const {blockRects} = measureCard({
      themeId: 'scroll',
      body: buildChecklist(['Milk']),
    });

    expect(blockRects[0].y).toBe(66);
  });

  it('reports the height that overflowing text requires', () => {
    const layout = measureCard({body: buildParagraphs(['Milk'])}, [10]);

    expect(layout).toMatchObject({isOverflowing: true, requiredHeight: 284});
  });
});
