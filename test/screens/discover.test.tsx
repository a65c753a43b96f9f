import { screen, within } from 'expo-router/testing-library';

import { ORIGIN_NOTES, WEEKLY_STORIES } from '@/content/stories';

import { advanceTime, pressButton, pressTestId, renderApp } from './support/renderApp';

const [FIRST_STORY, SECOND_STORY] = WEEKLY_STORIES;

async function renderDiscover(localTime: string) {
  const clock = { now: () => new Date(localTime) };
  return { ...(await renderApp({ url: '/discover', services: { clock } })), clock };
}

const getCoverText = (text: string) => within(screen.getByTestId('cover-story')).getByText(text);

test('at midnight on Monday the cover changes and the old one joins the archive', async () => {
  const { clock } = await renderDiscover('2026-10-18T23:59:59');
  expect(getCoverText(FIRST_STORY.title)).toBeVisible();

  clock.now = () => new Date('2026-10-19T00:00:00');
  await advanceTime(2000);
  expect(getCoverText(SECOND_STORY.title)).toBeVisible();
  expect(screen.getByTestId(`story-row-${FIRST_STORY.id}`)).toBeOnTheScreen();
});

test('after the last dated week the cover is labeled "From the archive"', async () => {
  await renderDiscover('2040-01-01T12:00');
  expect(getCoverText('From the archive')).toBeVisible();
});

test('before the first week only the notes are shown', async () => {
  await renderDiscover('2026-10-11T12:00');
  expect(screen.queryByTestId('cover-story')).toBeNull();
  expect(screen.getByText(/Weekly stories begin on Oct 12, 2026/)).toBeVisible();
  expect(screen.getByText(ORIGIN_NOTES[0].title)).toBeVisible();
});

test('the cover leads to a linked style, and each view is tracked', async () => {
  const { analytics } = await renderDiscover('2026-10-12T12:00');
  const [styleId] = FIRST_STORY.styleIds;
  await pressTestId('cover-story');
  await pressTestId(`story-card-${styleId}`);
  expect(analytics.events.filter(({ name }) => name !== 'app_opened')).toEqual([
    { name: 'discover_viewed', props: {} },
    { name: 'story_viewed', props: { storyId: FIRST_STORY.id } },
    { name: 'style_viewed', props: { styleId, source: 'story' } },
  ]);
});

test('an origin note opens Styles filtered to its origin', async () => {
  await renderApp({ url: `/story/${ORIGIN_NOTES[0].id}` });
  await pressButton('Browse styles from Belgium');
  expect(screen.getByRole('button', { name: 'Origin: Belgium' })).toBeVisible();
});

test.each([
  ['an unknown', 'unknown-story'],
  ['a future', WEEKLY_STORIES.at(-1)!.id],
])('%s story is not found', async (_description, storyId) => {
  await renderApp({ url: `/story/${storyId}` });
  expect(screen.getByText('Not found')).toBeVisible();
});
