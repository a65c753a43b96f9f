import { createCatalogQuery } from '@/data/guide/catalogQuery';

test.each([
  ['Dark and smoky', 'dark and smoky'],
  ['Fruity, but not bitter', 'fruity'],
  ['Nothing sour but Belgian', 'belgian'],
  ['Something with chocolate and coffee for after a long dinner', 'chocolate coffee'],
  ['Surprise me', 'surprise me'],
])('the request "%s" becomes the query "%s"', (requestText, expected) => {
  expect(createCatalogQuery(requestText)).toBe(expected);
});
