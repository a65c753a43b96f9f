import { readRequest } from '@/server/guide/reading/readRequest';

export function readStances(text) {
  const { flavors, styles, drinks } = readRequest(text);
  return Object.fromEntries(
    [...flavors, ...styles, ...drinks].map(({ label, stance }) => [label, stance]),
  );
}

export function readDishes(text) {
  return [...new Set(readRequest(text).foods.map(({ label }) => label))];
}
