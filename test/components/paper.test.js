import {render, screen} from '@testing-library/react-native';

import {Paper} from '../../src/components/paper/paper';
import {getAttachmentOrnaments} from '../../src/components/paper/paper_attachments';
import {
  getPaperInsets,
  getPaperLayout,
} from '../../src/components/paper/paper_layout';
import {
  getPaperTheme,
  PAPER_THEMES,
} from '../../src/components/paper/paper_themes';

const PAPER_SHAPES = [
  {width: 0, height: 0},
  {width: 64, height: 64},
  {width: 352, height: 176},
  {width: 360, height: 2000},
  {width: 1000, height: 1300},
  {width: 338, height: 158, isFullBleed: true},
];

function getThemeIds(predicate) {
  return PAPER_THEMES.filter(predicate).map(theme => theme.id);
}

/** Returns the props of each native SVG view. */
function renderFrame(themeId, shape) {
  render(<Paper themeId={themeId} {...shape} />);
  return screen.UNSAFE_root.findAll(
    ({type}) => typeof type === 'string' && type.startsWith('RNSVG'),
  ).map(node => node.props);
}

describe.each(PAPER_THEMES)('the $id frame', ({id}) => {
  it('has at most 40 SVG elements in any shape', () => {
    const elementCounts = PAPER_SHAPES.map(
      shape => renderFrame(id, shape).length,
    );

    expect(Math.max(...elementCounts)).toBeLessThanOrEqual(40);
  });

  // Android's path parser throws on anything but a number.
  it('has only finite coordinates in any shape', () => {
    const elements = PAPER_SHAPES.flatMap(shape => renderFrame(id, shape));

    expect(elements.map(props => props.d).join('')).toMatch(
      /^[\d .eMLHVQAZmlhvqa-]+$/,
    );
  });
});

describe('the themes', () => {
  it('include four free ones', () => {
    expect(getThemeIds(theme => !theme.premium)).toEqual([
      'classic',
      'notebook',
      'receipt',
      'kraft',
    ]);
  });

  it('include two seasonal ones', () => {
    expect(getThemeIds(theme => theme.seasonal)).toEqual([
      'cherry_blossom',
      'christmas',
    ]);
  });

  it('fall back to classic for an unknown id', () => {
    expect(getPaperTheme('origami').id).toBe('classic');
  });
});

describe('getPaperInsets', () => {
  it.each([
    ['classic', 176, 176, false, [22, 16, 22, 17]],
    ['classic', 88, 88, false, [11, 8, 11, 9]],
    ['classic', 360, 2000, false, [30, 21, 29, 23]],
    ['classic', 176, 176, true, [22, 16, 22, 17]],
    ['receipt', 190, 190, true, [35, 27, 46, 27]],
    ['scroll', 176, 176, false, [30, 26, 50, 27]],
    ['scroll', 352, 176, false, [24, 50, 46, 50]],
  ])(
    'insets %s at %d × %d, full-bleed %s, by %j',
    (themeId, width, height, isFullBleed, [top, right, bottom, left]) => {
      const insets = getPaperInsets({themeId, width, height, isFullBleed});

      expect(insets).toEqual({top, right, bottom, left});
    },
  );
});

describe('an attachment', () => {
  it.each([
    ['clip', 'kraft', false, 1],
    ['clip', 'notebook', false, 0.71],
    ['pin', 'classic', false, 1],
    ['pin', 'classic', true, 0.84],
  ])(
    '%s on %s, full-bleed %s, clears the text at scale %d',
    (attachment, themeId, isFullBleed, expectedScale) => {
      const layout = getPaperLayout({
        themeId,
        width: 176,
        height: 176,
        isFullBleed,
      });

      const [ornament] = getAttachmentOrnaments(attachment, layout);

      expect(ornament.scaleY).toBeCloseTo(expectedScale);
    },
  );
});
