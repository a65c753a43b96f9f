import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { STORIES, WEEKLY_STORIES, type Story } from '@/content/stories';
import { parseLocalDate, type LocalDate } from '@/data/dates';

const DAYS_PER_WEEK = 7;

type Edition = {
  /** Undefined before the first dated week. */
  cover: Story | undefined;
  /** The last dated week has passed, so `cover` is an earlier story. */
  isFromArchive: boolean;
  /** The other published weekly stories, newest first. */
  archive: Story[];
};

function isPublished(story: Story, today: LocalDate): boolean {
  return story.kind !== 'style' || story.weekStart <= today;
}

/** Relies on `WEEKLY_STORIES` having one story for each consecutive week, in ascending order. */
export function getEdition(today: LocalDate): Edition {
  const firstMonday = parseLocalDate(WEEKLY_STORIES[0].weekStart);
  const dayIndex = differenceInCalendarDays(parseLocalDate(today), firstMonday);
  const weekIndex = Math.floor(dayIndex / DAYS_PER_WEEK);
  const publishedStories = WEEKLY_STORIES.filter((story) => isPublished(story, today));
  const cover = publishedStories[weekIndex % WEEKLY_STORIES.length];
  return {
    cover,
    isFromArchive: weekIndex >= WEEKLY_STORIES.length,
    archive: publishedStories.filter((story) => story !== cover).reverse(),
  };
}

/** Returns undefined for an unknown `storyId` and for a story whose week has not started. */
export function findPublishedStory(storyId: string, today: LocalDate): Story | undefined {
  return STORIES.find((story) => story.id === storyId && isPublished(story, today));
}

/** Returns the next note of the same kind, or the previous week's story. Wraps around at the end. */
export function findNextStory(story: Story, today: LocalDate): Story | undefined {
  const series = STORIES.filter((other) => other.kind === story.kind && isPublished(other, today));
  const step = story.kind === 'style' ? -1 : 1;
  const nextStory = series.at((series.indexOf(story) + step) % series.length);
  return nextStory === story ? undefined : nextStory;
}
