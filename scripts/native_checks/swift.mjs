import assert from 'node:assert/strict';

import swiftLanguage from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';

import {
  findCaptures,
  listFiles,
  listSwiftFiles,
  readText,
} from './project_files.mjs';
import {assertSameItems, runCheck} from './report.mjs';

registerDynamicLanguage({swift: swiftLanguage});

// The parser recovers from an error with an ERROR node or an empty token.
function findInvalidNodes(node) {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [node];
  }
  return node.children().flatMap(findInvalidNodes);
}

function findSyntaxErrors(filePath) {
  const root = parse('swift', readText(filePath)).root();
  return findInvalidNodes(root).map(
    node => `${filePath}:${node.range().start.line + 1}`,
  );
}

export function checkSwift() {
  runCheck('Swift: every file parses', () => {
    assert.deepEqual(listSwiftFiles().flatMap(findSyntaxErrors), []);
  });

  runCheck('Swift: the widget model imports only Foundation', () => {
    const modelFiles = listFiles('ios/Shared/Model', ['.swift']);
    assertSameItems(findCaptures(modelFiles, /^import (\w+)/gm), [
      'Foundation',
    ]);
  });
}
