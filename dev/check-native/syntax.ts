import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { chunk } from 'es-toolkit';
import {
  NATIVE_DIRECTORIES,
  readSourceFiles,
  withTemporaryDirectory,
} from './step';

const XML_PATTERN = /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/;

registerDynamicLanguage({ swift: swiftGrammar });

export function checkSwift(rootDirectory: string): string[] {
  const files = readSourceFiles(rootDirectory, NATIVE_DIRECTORIES, /\.swift$/);
  return files.flatMap(file =>
    findInvalidNodes(parse('swift', file.text).root()).map(
      node => `${file.path}:${node.range().start.line + 1}: invalid syntax`,
    ),
  );
}

/** tree-sitter recovers with an ERROR node, or by inserting an empty token. */
function findInvalidNodes(parent: SgNode): SgNode[] {
  return parent
    .children()
    .flatMap(node =>
      node.kind() === 'ERROR' || node.text() === ''
        ? [node]
        : findInvalidNodes(node),
    );
}

/** ktlint embeds the Kotlin compiler's parser. Its style rules are disabled. */
export function checkKotlin(rootDirectory: string): string[] {
  const files = readSourceFiles(rootDirectory, NATIVE_DIRECTORIES, /\.kt$/);
  const problems = runKtlint(
    rootDirectory,
    files.map(file => file.path),
  );
  if (problems.length > 0) return problems;
  return isUnclosedCallReported() ? [] : ['ktlint accepts an unclosed call'];
}

/** With every rule disabled, a pass means something only if ktlint still parses. */
function isUnclosedCallReported(): boolean {
  return withTemporaryDirectory(directory => {
    writeFileSync(path.join(directory, 'Invalid.kt'), 'val items = listOf(');
    return runKtlint(directory, ['Invalid.kt']).some(problem =>
      problem.includes('Invalid.kt'),
    );
  });
}

function runKtlint(directory: string, filePaths: string[]): string[] {
  const result = spawnSync(
    'ktlint',
    [
      `--editorconfig=${path.join(__dirname, 'ktlint.editorconfig')}`,
      '--log-level=none',
      '--relative',
      ...filePaths,
    ],
    { cwd: directory, encoding: 'utf8' },
  );
  if (result.error) return [`ktlint must be on PATH: ${result.error.message}`];
  return result.status === 0 ? [] : [(result.stdout + result.stderr).trim()];
}

export function checkXml(rootDirectory: string): string[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const files = readSourceFiles(rootDirectory, NATIVE_DIRECTORIES, XML_PATTERN);
  return files.flatMap(file => {
    try {
      const document = parser.parseFromString(file.text, 'text/xml');
      return [...document.getElementsByTagName('dict')]
        .filter(dictionary => !hasKeyValuePairs(dictionary))
        .map(() => `${file.path}: a dict does not alternate keys and values`);
    } catch (error) {
      return [`${file.path}: ${String(error)}`];
    }
  });
}

function hasKeyValuePairs(dictionary: Element): boolean {
  const tagNames = [...dictionary.children].map(child => child.tagName);
  return chunk(tagNames, 2).every(
    ([key, value]) => key === 'key' && value !== undefined && value !== 'key',
  );
}
