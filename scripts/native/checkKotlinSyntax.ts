import { Language, Parser } from 'web-tree-sitter';

import { KOTLIN_DIRECTORY } from './androidProject';
import { listFiles, readText } from './files';

const GRAMMAR_PATH = 'node_modules/@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm';

export async function checkKotlinSyntax(): Promise<string[]> {
  await Parser.init();
  const parser = new Parser().setLanguage(await Language.load(GRAMMAR_PATH));

  return listFiles(KOTLIN_DIRECTORY, '.kt').flatMap(path => {
    const rootNode = parser.parse(readText(path))?.rootNode;
    if (rootNode && !rootNode.hasError) return [];
    const errorNode = rootNode?.descendantsOfType('ERROR')[0];
    return [errorNode ? `${path}:${errorNode.startPosition.row + 1}: syntax error` : `${path}: syntax error`];
  });
}
