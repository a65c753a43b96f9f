import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { STYLE_IDS } from '@/content/styleIds';
import { createGuideEngine } from '@/server/guide/engine';
import type { GuideAnswer } from '@/server/guide/types';

import { type Check, checkAnswer, FIGURE_NAMES, type GuideCase, parseCases } from './evaluation';

function formatMiss(
  { kind, text, accept = [], limits = [] }: GuideCase,
  answer: GuideAnswer,
  { figure }: Check,
): string {
  const actual =
    'declined' in answer
      ? 'declined'
      : answer.recommendations.map(({ styleId }) => styleId).join(', ');
  const expected = (figure === 'limits' ? limits : accept).join(', ');
  return `[${figure}, ${kind}] ${JSON.stringify(text)}\n  actual: ${actual}${expected && `\n  expected: ${expected}`}`;
}

function printFigures(checks: readonly Check[]): void {
  for (const [figure, name] of Object.entries(FIGURE_NAMES)) {
    const relevant = checks.filter((check) => check.figure === figure);
    const count = relevant.filter(({ isPassed }) =>
      figure === 'limits' ? !isPassed : isPassed,
    ).length;
    const result =
      relevant.length === 0
        ? 'no cases'
        : `${count} of ${relevant.length} (${Math.round((100 * count) / relevant.length)}%)`;
    console.log(`${name.padEnd(54)}${result}`);
  }
}

async function evaluateFile(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { misses: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1)
    throw new Error('Usage: npm run eval:guide -- FILE [--misses]');
  const cases = parseCases(readFileSync(filePath, 'utf8'));

  const engine = await createGuideEngine();
  const checks: Check[] = [];
  try {
    for (const guideCase of cases) {
      const answer = await engine.answer({
        text: guideCase.text,
        entries: [],
        styleIds: [...STYLE_IDS],
      });
      for (const check of checkAnswer(guideCase, answer)) {
        checks.push(check);
        if (values.misses && !check.isPassed) console.log(formatMiss(guideCase, answer, check));
      }
    }
  } finally {
    await engine.close();
  }
  printFigures(checks);
}

evaluateFile().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
