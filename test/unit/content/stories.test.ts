import { isMonday } from 'date-fns/isMonday';

import { ORIGINS } from '@/content/origins';
import { ORIGIN_NOTES, PAIRING_NOTES, STORIES, WEEKLY_STORIES } from '@/content/stories';
import { STYLE_IDS } from '@/content/styleIds';
import { addLocalDays, isLocalDate, parseLocalDate } from '@/data/dates';

import { findDuplicates } from './findDuplicates';

const FIRST_WEEK_START = '2026-10-12';
const TEMPERATURE_PATTERN = /[°º℃℉]|\d\s?[CF]\b|\d[\s-]degrees?\b|celsius|centigrade|fahrenheit/i;
const MARKUP_PATTERN = /[*_#<>[\]]|https?:/;

/** Returns ids so that a failed assertion names the offending stories. */
function findIds<T extends { id: string }>(
  stories: readonly T[],
  predicate: (story: T) => boolean,
) {
  return stories.filter(predicate).map((story) => story.id);
}

function isOutOfRange(value: number, min: number, max: number) {
  return value < min || value > max;
}

function countWords(text: string) {
  return text.trim().split(/\s+/).length;
}

function splitParagraphs(body: string) {
  return body.split('\n\n');
}

describe('weekly stories', () => {
  const weekStarts: string[] = WEEKLY_STORIES.map((story) => story.weekStart);

  test('cover at least 52 weeks', () => {
    expect(WEEKLY_STORIES.length).toBeGreaterThanOrEqual(52);
  });

  test('are dated on a Monday', () => {
    const invalidDates = weekStarts.filter(
      (weekStart) => !isLocalDate(weekStart) || !isMonday(parseLocalDate(weekStart)),
    );
    expect(invalidDates).toEqual([]);
  });

  test('never share a week', () => {
    expect(findDuplicates(weekStarts)).toEqual([]);
  });

  test(`skip no week from ${FIRST_WEEK_START}`, () => {
    const expectedWeekStarts = weekStarts.map((_, index) =>
      addLocalDays(FIRST_WEEK_START, index * 7),
    );
    expect(expectedWeekStarts.filter((weekStart) => !weekStarts.includes(weekStart))).toEqual([]);
  });

  test('are listed in date order', () => {
    expect(weekStarts).toEqual([...weekStarts].sort());
  });

  test('have 200 to 350 words', () => {
    expect(findIds(WEEKLY_STORIES, ({ body }) => isOutOfRange(countWords(body), 200, 350))).toEqual(
      [],
    );
  });

  test('have 3 to 5 paragraphs', () => {
    expect(
      findIds(WEEKLY_STORIES, ({ body }) => isOutOfRange(splitParagraphs(body).length, 3, 5)),
    ).toEqual([]);
  });
});

describe('notes', () => {
  test('cover each origin exactly once', () => {
    expect(ORIGIN_NOTES.map((note) => note.origin).sort()).toEqual([...ORIGINS].sort());
  });

  test('cover at least 12 pairings', () => {
    expect(PAIRING_NOTES.length).toBeGreaterThanOrEqual(12);
  });

  test('use a different image for each pairing', () => {
    expect(findDuplicates(PAIRING_NOTES.map((note) => note.imageKey))).toEqual([]);
  });

  test('have 150 to 250 words', () => {
    const notes = [...ORIGIN_NOTES, ...PAIRING_NOTES];
    expect(findIds(notes, ({ body }) => isOutOfRange(countWords(body), 150, 250))).toEqual([]);
  });
});

describe('style links', () => {
  const linkedStyleIds = STORIES.flatMap((story): readonly string[] => story.styleIds);

  test('point to catalog styles', () => {
    const catalogStyleIds = new Set<string>(STYLE_IDS);
    expect(linkedStyleIds.filter((styleId) => !catalogStyleIds.has(styleId))).toEqual([]);
  });

  test('reach every catalog style', () => {
    expect(STYLE_IDS.filter((styleId) => !linkedStyleIds.includes(styleId))).toEqual([]);
  });

  test('are not repeated within a story', () => {
    expect(findIds(STORIES, ({ styleIds }) => findDuplicates(styleIds).length > 0)).toEqual([]);
  });

  test('number 1 to 4, or 1 to 6 in an origin note', () => {
    expect(
      findIds(STORIES, ({ kind, styleIds }) =>
        isOutOfRange(styleIds.length, 1, kind === 'origin' ? 6 : 4),
      ),
    ).toEqual([]);
  });
});

describe('every story and note', () => {
  test('has a unique id', () => {
    expect(findDuplicates(STORIES.map((story) => story.id))).toEqual([]);
  });

  test('has a kebab-case id', () => {
    expect(findIds(STORIES, ({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  test('has a title of 1 to 45 characters', () => {
    expect(findIds(STORIES, ({ title }) => isOutOfRange(title.length, 1, 45))).toEqual([]);
  });

  test('has a summary of 1 to 110 characters', () => {
    expect(findIds(STORIES, ({ summary }) => isOutOfRange(summary.length, 1, 110))).toEqual([]);
  });

  test('has unindented single-line paragraphs separated by one blank line', () => {
    const isMalformed = (paragraph: string) => !/^\S.*\S$/.test(paragraph);
    expect(findIds(STORIES, ({ body }) => splitParagraphs(body).some(isMalformed))).toEqual([]);
  });

  test.each([
    ['temperature', TEMPERATURE_PATTERN],
    ['markup', MARKUP_PATTERN],
  ])('contains no %s', (_, pattern) => {
    expect(
      findIds(STORIES, ({ title, summary, body }) =>
        [title, summary, body].some((text) => pattern.test(text)),
      ),
    ).toEqual([]);
  });
});
