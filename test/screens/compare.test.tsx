import { screen, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { pressButton, pressTestId, renderApp } from './support/renderApp';

async function renderComparison({ fontScale = 1, settings = {} } = {}) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  const rendered = await renderApp({ url: '/style/dubbel', settings });
  await pressButton('Add to compare');
  await pressTestId('open-compare');
  await pressButton('Add Quadrupel');
  return rendered;
}

const getRow = (attributeId: string) => within(screen.getByTestId(`compare-row-${attributeId}`));

test('every attribute has a row', async () => {
  await renderComparison();
  const headings = within(screen.getByTestId('compare-table')).getAllByRole('heading');
  expect(headings.map(({ props }) => props.children).join(', ')).toBe(
    'Bitterness, Strength, Color, Flavor, Aroma, Serve at, Glass, Pairs with, Origin, Family, Nearby styles',
  );
});

test('each row says in text whether it differs', async () => {
  await renderComparison();
  expect(getRow('abv').getByText('Differs')).toBeVisible();
  expect(getRow('origin').getByText('Same')).toBeVisible();
});

test('only a tag that one style has is bold', async () => {
  await renderComparison();
  expect(getRow('flavor').getByText('Warming')).toHaveStyle({ fontWeight: '600' });
  expect(getRow('flavor').getAllByText('Dark fruit')[0]).not.toHaveStyle({ fontWeight: '600' });
});

test('temperatures use the selected unit', async () => {
  await renderComparison({ settings: { tempUnit: 'F' } });
  expect(getRow('temperature').getByLabelText('Dubbel: 50–55 °F')).toBeVisible();
});

test('removing one of two columns shows "Add another style"', async () => {
  await renderComparison();
  await pressButton('Remove Dubbel');
  expect(screen.getByText('Add another style')).toBeVisible();
  expect(screen.queryByText('Differs')).toBeNull();
});

test('each comparison of two or three styles is tracked', async () => {
  const { analytics } = await renderComparison();
  await pressButton('Add a third style');
  await pressTestId('style-option-doppelbock');
  expect(analytics.events.filter(({ name }) => name === 'compare_viewed')).toMatchObject([
    { props: { styleIds: ['dubbel', 'quadrupel'] } },
    { props: { styleIds: ['dubbel', 'quadrupel', 'doppelbock'] } },
  ]);
});

test('at 200% text the cells stack under their style names', async () => {
  await renderComparison({ fontScale: 2 });
  expect(getRow('abv').getByText('Dubbel')).toBeVisible();
});
