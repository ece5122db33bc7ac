import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFiles, readText } from './files';

/** The parser reports a missing brace or parenthesis as a zero-width leaf, not as an `ERROR` node. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findInvalidNodes);
}

export function checkSwiftSyntax(): string[] {
  registerDynamicLanguage({ swift });

  return listFiles('ios', '.swift').flatMap(path =>
    findInvalidNodes(parse('swift', readText(path)).root()).map(
      node => `${path}:${node.range().start.line + 1}: Swift syntax error`,
    ),
  );
}
