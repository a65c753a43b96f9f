import path from 'node:path';

import {
  createCompilerHost,
  createProgram,
  flattenDiagnosticMessageText,
  ModuleKind,
  ScriptTarget,
} from 'typescript';

const PROJECT_ROOT = path.join(__dirname, '../../..');

/** Compiles `statement` against the real catalog and returns its type errors. */
function getTypeErrors(statement: string) {
  const fileName = path.join(PROJECT_ROOT, 'trackCall.ts');
  const source = `import type { TrackEvent } from '@/data/analytics/eventCatalog';
    declare const track: TrackEvent;
    declare const text: string;
    ${statement}`;
  const options = {
    strict: true,
    module: ModuleKind.Preserve,
    target: ScriptTarget.ES2022,
    lib: ['lib.es2022.d.ts'],
    types: [],
    paths: { '@/*': [`${PROJECT_ROOT}/*`] },
  };
  const host = createCompilerHost(options);
  const { readFile } = host;
  host.readFile = (name) => (name === fileName ? source : readFile(name));
  const program = createProgram([fileName], options, host);
  return program
    .getSemanticDiagnostics(program.getSourceFile(fileName))
    .map(({ messageText }) => flattenDiagnosticMessageText(messageText, ' '));
}

test('free text compiles in the note event', () => {
  expect(getTypeErrors("track('note_shared', { styleId: 'gose', note: text })")).toEqual([]);
});

test.each([
  ["track('style_searched', { resultCount: 1, query: text })", "'query' does not exist"],
  ["track('style_viewed', { styleId: text, source: 'list' })", "'string' is not assignable"],
  ["track('compare_viewed', { styleIds: [text] })", "'string' is not assignable"],
  ["track('story_viewed', { storyId: text })", "'string' is not assignable"],
  ["track('entry_deleted', { beerName: text })", "'string' is not assignable"],
])('%s does not compile', (statement, expectedError) => {
  expect(getTypeErrors(statement)).toEqual([expect.stringContaining(expectedError)]);
});
