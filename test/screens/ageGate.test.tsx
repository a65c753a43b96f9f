import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { createStorageSnapshot } from '@/dev/storageSnapshot';
import { createFaultyStorage } from '@/test/standIns/faultyStorage';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';

import { advanceTime, pressButton, pressElement, renderApp } from './support/renderApp';

async function renderFreshInstall(url = '/') {
  const storage = createMemoryStorage();
  return { ...(await renderApp({ url, services: { storage } })), storage };
}

test('Yes opens the Styles tab', async () => {
  await renderFreshInstall();
  await pressButton('Yes');
  expect(screen.getByText('50 of 50 styles')).toBeVisible();
});

test('No leaves no control on screen', async () => {
  await renderFreshInstall();
  await pressButton('No');
  expect(screen.getByText('Not just yet')).toBeVisible();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('No stores and tracks nothing', async () => {
  const { storage, analytics } = await renderFreshInstall();
  await pressButton('No');
  expect(storage.getSnapshot()).toEqual({});
  expect(analytics.events).toEqual([]);
});

test('switching usage counts off at the gate prevents the first event', async () => {
  const { analytics } = await renderFreshInstall();
  await pressElement(screen.getByRole('switch'));
  await pressButton('Yes');
  expect(analytics.events).toEqual([]);
});

const routeUrls = readdirSync('app', { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map((path) => `/${path.replace(/\(tabs\)\/|(index)?\.tsx$|[[\]+]/g, '')}`);

test.each(routeUrls)('the gate guards the deep link %s', async (url) => {
  await renderFreshInstall(url);
  expect(
    screen
      .getAllByRole('heading', { includeHiddenElements: true })
      .map(({ props }) => props.children),
  ).toEqual(['Hopstamp', 'Are you of legal drinking age where you live?']);
});

test('a slow read does not show the gate to a confirmed user', async () => {
  const storage = createFaultyStorage({}, createMemoryStorage(await createStorageSnapshot({})));
  const resumeReads = storage.pauseReads();
  await renderApp({ services: { storage } });
  await advanceTime(10_000);
  expect(screen.queryByTestId('age-yes')).toBeNull();

  resumeReads();
  await advanceTime();
  expect(screen.getByTestId('style-search')).toBeVisible();
});

test('a failed read offers a retry instead of the gate', async () => {
  const storage = createFaultyStorage(
    { failReads: true },
    createMemoryStorage(await createStorageSnapshot({})),
  );
  await renderApp({ services: { storage } });
  expect(screen.getByText('Hopstamp couldn’t open')).toBeVisible();

  storage.faults = {};
  await pressButton('Try again');
  expect(screen.getByTestId('style-search')).toBeVisible();
});
