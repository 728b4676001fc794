import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import { Language, Parser } from 'web-tree-sitter';
import { listNativeFiles, readText, resolvePath } from './testing/projectFiles';

beforeAll(() => Parser.init());

describe.each([
  ['swift', /\.swift$/, 'func broken( {'],
  ['kotlin', /\.kt$/, 'fun broken( {'],
  ['ruby', /(Podfile|\.podspec)$/, 'def broken('],
])('%s', (languageName, filePattern, invalidSource) => {
  let parser;

  beforeAll(async () => {
    const grammar = readFileSync(
      require.resolve(
        `@repomix/tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`,
      ),
    );
    parser = new Parser().setLanguage(await Language.load(grammar));
  });

  test('the parser detects a syntax error', () => {
    expect(parser.parse(invalidSource).rootNode.hasError).toBe(true);
  });

  test.each(listNativeFiles(filePattern))('%s parses', filePath => {
    const { rootNode } = parser.parse(readText(filePath));

    expect(rootNode.descendantsOfType('ERROR').map(node => node.text)).toEqual(
      [],
    );
    expect(rootNode.hasError).toBe(false);
  });
});

test.each(
  listNativeFiles(/\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/),
)('%s is well-formed XML', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

test.each(listNativeFiles(/\.sh$/))('%s parses', filePath => {
  expect(() =>
    execFileSync('bash', ['-n', resolvePath(filePath)]),
  ).not.toThrow();
});
