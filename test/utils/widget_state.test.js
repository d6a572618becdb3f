import {getWidgetState} from '../../dev/preview/home_screen/widget_state';
import fixture from '../fixtures/widget_state_cases.json';

function buildFiles(overrides) {
  const files = {};
  const entries = Object.entries({...fixture.baseFiles, ...overrides});
  for (const [path, contents] of entries) {
    if (typeof contents === 'string') {
      files[path] = contents;
    } else if (contents !== null) {
      const baseFields = fixture.baseFiles[path] ?? fixture.baseToggle;
      files[path] = JSON.stringify({...baseFields, ...contents});
    }
  }
  return files;
}

function summarizeState({kind, url, note, image}) {
  const checkedIndexes = note?.body.blocks.flatMap((block, index) =>
    block.checked ? [index] : [],
  );
  return {kind, url, imageName: image?.uncheckedName, checkedIndexes};
}

describe('a widget', () => {
  it.each(fixture.cases)('$name', ({files, widget, expected}) => {
    const state = getWidgetState(buildFiles(files), {
      ...fixture.baseWidget,
      ...widget,
    });

    expect(summarizeState(state)).toMatchObject(expected);
  });
});
