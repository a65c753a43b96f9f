import { fireEvent, screen } from 'expo-router/testing-library';

import { pressTestId, typeText } from './renderApp';

const STAR_CELL_WIDTH = 52;

/** `starPosition` is in stars from the left edge: 0.5 is the center of the first star. */
export function fireStarTouch(
  phase: 'Grant' | 'Move' | 'Release',
  starPosition: number,
  pageY = 0,
) {
  const locationX = starPosition * STAR_CELL_WIDTH;
  fireEvent(screen.getByTestId('entry-rating'), `responder${phase}`, {
    nativeEvent: { locationX, pageX: locationX + 65, pageY },
  });
}

export function tapStar(starCount: number) {
  fireStarTouch('Grant', starCount - 0.5);
  fireStarTouch('Release', starCount - 0.5);
}

export async function saveEntryForm(beerName: string) {
  await typeText('entry-name', beerName);
  tapStar(4);
  await pressTestId('entry-save');
}

export function getRowLabels(): string[] {
  return screen.queryAllByTestId('entry-row').map(({ props }) => props.accessibilityLabel);
}
