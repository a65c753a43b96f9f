import { act, screen } from 'expo-router/testing-library';

import {
  createFakeGuideClient,
  DECLINE_MESSAGE,
  SLOW_REPLY_DELAY_MS,
} from '@/test/standIns/fakeGuideClient';
import { createEntry } from '@/test/support/entryFactory';

import {
  advanceTime,
  NOW,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  typeText,
} from './support/renderApp';

async function renderGuide(behavior?, { notesDisclosureSeen = true } = {}) {
  const guideClient = createFakeGuideClient(behavior);
  const rendered = await renderApp({
    url: '/guide',
    entries: [createEntry({ note: 'Lemony' })],
    settings: { notesDisclosureSeen },
    services: { guideClient },
  });
  return { ...rendered, guideClient };
}

async function sendRequest(text = 'Mussels') {
  await typeText('guide-input', text);
  await pressButton('Send');
}

test('an answer shows the known style with its reason and drops the unknown id', async () => {
  await renderGuide();
  await sendRequest();
  expect(screen.getByTestId(/^guide-card-/)).toHaveTextContent(/Witbier.*suit the broth/);
  expect(screen.getByText('9 of 10 left today')).toBeVisible();
});

test('an answer card opens Style detail', async () => {
  const { app } = await renderGuide();
  await sendRequest();
  await pressTestId('guide-card-witbier');
  expect(app.getPathname()).toBe('/style/witbier');
});

test('an answer with only unknown ids asks for a rephrase', async () => {
  await renderGuide('unknownOnly');
  await sendRequest();
  expect(screen.getByText("The guide couldn't match a style, try rephrasing.")).toBeVisible();
});

test('a decline is shown without a charge or Retry', async () => {
  await renderGuide('decline');
  await sendRequest();
  expect(screen.getByText(DECLINE_MESSAGE)).toBeVisible();
  expect(screen.getByText('10 of 10 left today')).toBeVisible();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a 429 sets the counter to 0, disables Send and keeps the draft', async () => {
  await renderGuide('limitReached');
  await sendRequest();
  expect(screen.getByText('0 of 10 left today')).toBeVisible();
  expect(screen.getByText('Daily limit reached, back tomorrow')).toBeVisible();
  expect(screen.getByTestId('guide-input')).toHaveDisplayValue('Mussels');
  expect(screen.getByTestId('guide-send')).toBeDisabled();
});

test('the counter resets at local midnight', async () => {
  const { clock } = await renderGuide('limitReached');
  await sendRequest();
  clock.now = () => new Date(NOW.getFullYear(), NOW.getMonth(), NOW.getDate() + 1);
  await advanceTime(2000);
  expect(screen.getByText('10 of 10 left today')).toBeVisible();
  expect(screen.getByTestId('guide-send')).toBeEnabled();
});

test('a slow request is pending until 20 s, then offers Retry', async () => {
  await renderGuide('slow');
  await sendRequest();
  await advanceTime(19_999);
  expect(screen.getByText('Looking over the taps…')).toBeVisible();

  await advanceTime(1);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a reply after the timeout is ignored', async () => {
  await renderGuide('slow');
  await sendRequest();
  await advanceTime(SLOW_REPLY_DELAY_MS);
  expect(screen.queryByTestId('guide-card-witbier')).toBeNull();
  expect(screen.getByText('10 of 10 left today')).toBeVisible();
});

test('Retry after a server error answers the same message', async () => {
  const { guideClient } = await renderGuide('serverError');
  await sendRequest();
  guideClient.behavior = 'recommend';
  await pressButton('Retry');
  expect(screen.getAllByText('Mussels')).toHaveLength(1);
  expect(screen.getByTestId('guide-card-witbier')).toBeVisible();
});

test('a network error shows the offline message and keeps the draft', async () => {
  await renderGuide('networkError');
  await sendRequest();
  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByTestId('guide-input')).toHaveDisplayValue('Mussels');
});

test('the offline message follows connectivity', async () => {
  const { connectivity } = await renderGuide();
  act(() => connectivity.setOffline(true));
  expect(screen.getByText("You're offline")).toBeVisible();
  act(() => connectivity.setOffline(false));
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('offline, the draft can be searched in the catalog', async () => {
  await renderGuide('networkError');
  await sendRequest('dark fruit');
  await pressButton('Search styles instead');
  expect(screen.getByTestId('style-search')).toHaveDisplayValue('dark fruit');
});

test('an example fills the field', async () => {
  await renderGuide();
  await pressButton('Mushroom risotto tonight');
  expect(screen.getByTestId('guide-input')).toHaveDisplayValue('Mushroom risotto tonight');
});

test('switching notes off sends no entries', async () => {
  const { guideClient } = await renderGuide();
  await pressElement(screen.getByRole('switch', { name: 'Include my journal notes' }));
  await sendRequest();
  expect(guideClient.payloads).toMatchObject([{ includeNotes: false, entries: [] }]);
});

test('without a server address the Guide says so and has no field', async () => {
  await renderApp({ url: '/guide' });
  expect(screen.getByText('The Guide isn’t available')).toBeVisible();
  expect(screen.queryByTestId('guide-input')).toBeNull();
});

describe('the notes disclosure', () => {
  async function openDisclosure() {
    const { guideClient } = await renderGuide('recommend', { notesDisclosureSeen: false });
    await sendRequest();
    return guideClient;
  }

  test('precedes the first request', async () => {
    const { payloads } = await openDisclosure();
    expect(screen.getByText(/20 latest rated tastings.*first 300 characters/)).toBeOnTheScreen();
    expect(payloads).toEqual([]);
  });

  test('"Send without" sends no entries and turns the switch off', async () => {
    const { payloads } = await openDisclosure();
    await pressButton('Send without');
    expect(payloads).toMatchObject([{ text: 'Mussels', includeNotes: false, entries: [] }]);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('is shown once', async () => {
    const { payloads } = await openDisclosure();
    await pressButton('Send with notes');
    await sendRequest('Pizza');
    expect(payloads[1]).toMatchObject({ text: 'Pizza', entries: [{ note: 'Lemony' }] });
  });
});
