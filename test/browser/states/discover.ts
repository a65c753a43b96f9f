import { ORIGIN_NOTES, PAIRING_NOTES, WEEKLY_STORIES } from '@/content/stories';

import { openApp } from '../support/actions';
import type { ScreenState } from './screenState';

function createDiscoverState(name: string, today: string): ScreenState {
  return {
    name,
    async open(page) {
      await page.clock.setSystemTime(`${today}T12:00`);
      await openApp(page, { path: '/discover' });
      await page.getByTestId(`note-card-${ORIGIN_NOTES[0].id}`).waitFor();
    },
  };
}

function createStoryState(name: string, storyId: string): ScreenState {
  return {
    name,
    async open(page) {
      await openApp(page, { path: `/story/${storyId}` });
      await page.getByTestId('story-article').waitFor();
    },
  };
}

export const discoverStates: ScreenState[] = [
  createDiscoverState('discover', '2027-01-08'),
  createDiscoverState('discover-before-first-week', '2026-10-01'),
  createDiscoverState('discover-from-archive', '2040-01-01'),
  createStoryState('story-weekly', WEEKLY_STORIES[0].id),
  createStoryState('story-origin-note', ORIGIN_NOTES[0].id),
  createStoryState('story-pairing-note', PAIRING_NOTES[0].id),
];
