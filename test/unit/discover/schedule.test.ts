import { ORIGIN_NOTES, WEEKLY_STORIES } from '@/content/stories';
import { addLocalDays } from '@/data/dates';
import { findNextStory, findPublishedStory, getEdition } from '@/data/discover/schedule';

const [FIRST_STORY, SECOND_STORY] = WEEKLY_STORIES;
const LAST_MONDAY = WEEKLY_STORIES.at(-1)!.weekStart;

test.each([
  ['Monday', 0],
  ['Sunday', 6],
])('each story is the cover on the %s of its week', (_dayName, dayOffset) => {
  for (const story of WEEKLY_STORIES) {
    const { cover, isFromArchive } = getEdition(addLocalDays(story.weekStart, dayOffset));
    expect([cover?.id, isFromArchive]).toEqual([story.id, false]);
  }
});

test('the archive has only the earlier weeks, newest first', () => {
  expect(getEdition('2026-10-26').archive).toEqual([SECOND_STORY, FIRST_STORY]);
});

test('after the last dated week the cover rotates through every story', () => {
  const expectedIds = [...WEEKLY_STORIES, ...WEEKLY_STORIES].map(({ id }) => id);
  const editions = expectedIds.map((_, index) =>
    getEdition(addLocalDays(LAST_MONDAY, 7 * (index + 1))),
  );
  expect(editions.map(({ cover }) => cover?.id)).toEqual(expectedIds);
  expect(editions.every(({ isFromArchive }) => isFromArchive)).toBe(true);
});

test.each(['2026-10-11', '2025-10-13', '1970-01-01'])('no story is published on %s', (today) => {
  expect(getEdition(today)).toEqual({ cover: undefined, isFromArchive: false, archive: [] });
});

test('a story is found only from its Monday', () => {
  expect(findPublishedStory(SECOND_STORY.id, '2026-10-18')).toBeUndefined();
  expect(findPublishedStory(SECOND_STORY.id, '2026-10-19')).toBe(SECOND_STORY);
});

test('a note is found on any date', () => {
  expect(findPublishedStory(ORIGIN_NOTES[0].id, '1970-01-01')).toBe(ORIGIN_NOTES[0]);
});

test('the next story is never an unpublished one', () => {
  expect(findNextStory(FIRST_STORY, '2026-10-12')).toBeUndefined();
  expect(findNextStory(FIRST_STORY, '2026-10-19')).toBe(SECOND_STORY);
});

test('the last note of a kind leads to the first', () => {
  expect(findNextStory(ORIGIN_NOTES.at(-1)!, '2026-10-12')).toBe(ORIGIN_NOTES[0]);
});
