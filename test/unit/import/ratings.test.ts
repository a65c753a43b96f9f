import { createSheet, getSkipReasons, getValues, previewText, TODAY } from './helpers';

function previewRatings(cells, { header = 'Rating', ...options } = {}) {
  return previewText(createSheet(header, cells), { fallbackDate: TODAY, ...options });
}

it.each([
  ['4.24', 4],
  ['4.25', 4.5],
  ['4,5', 4.5],
  ['0.1', 0.5],
  ['0', 0.5],
  ['3½', 3.5],
  ['3 1/2', 3.5],
  ['4/5', 4],
  ['7 / 10', 3.5],
  ['17 out of 20', 4.5],
  ['85%', 4.5],
  ['4 stars', 4],
  ['★★★★', 4],
  ['★★★☆☆', 3],
  ['★★½', 2.5],
  ['⭐️⭐️', 2],
  ['***', 3],
  ['４', 4],
  ['', null],
  ['n/a', null],
  ['-', null],
])('reads "%s" as %s', async (cell, expected) => {
  expect(getValues(await previewRatings([cell]), 'rating')).toEqual([expected]);
});

it.each([
  ['great', 'unreadableRating'],
  ['-1', 'unreadableRating'],
  ['3-4', 'unreadableRating'],
  ['04-May', 'unreadableRating'],
  ['4/0', 'unreadableRating'],
  ['6/5', 'ratingAboveScale'],
  ['450', 'ratingAboveScale'],
])('reports "%s" as %s', async (value, reason) => {
  expect((await previewRatings([value])).skipped).toEqual([{ rowNumber: 2, reason, value }]);
});

it.each([
  [['3', '4.5', '5'], 5],
  [['4', '7', '8'], 10],
  [['9', '14', '17'], 20],
  [['15', '72', '88'], 100],
])('infers the scale of %j as %i', async (cells, ratingScale) => {
  expect(await previewRatings(cells)).toMatchObject({ ratingScale, hasOpenQuestions: false });
});

it.each(['Score /10', 'Rating (1-10)', 'Score out of 10'])(
  'takes the scale from "%s"',
  async (header) => {
    expect(getValues(await previewRatings(['4'], { header }), 'rating')).toEqual([2]);
  },
);

it.each(['Score /50', 'Score (50)'])('takes an unusual scale from "%s"', async (header) => {
  expect(getValues(await previewRatings(['40'], { header }), 'rating')).toEqual([4]);
});

it('asks for the scale instead of rescaling a column for one outlier', async () => {
  const preview = await previewRatings(['4', '3.5', '45']);
  expect(preview.questions[0]).toMatchObject({ kind: 'ratingScale', example: '45' });
  expect(getValues(preview, 'rating')).toEqual([4, 3.5]);
  expect(getSkipReasons(preview)).toEqual(['ratingAboveScale']);
});

it('applies a changed scale only to cells that state none', async () => {
  const preview = await previewRatings(['4', '4/5'], { ratingScale: 10 });
  expect(getValues(preview, 'rating')).toEqual([2, 4]);
});

it('keeps a converted rating with its scale', async () => {
  expect(getValues(await previewRatings(['8']), 'imported')).toEqual([{ rating: '8/10' }]);
});

it("reads Untappd's 0 as unrated", async () => {
  expect(getValues(await previewRatings(['0'], { header: 'rating_score' }), 'rating')).toEqual([
    null,
  ]);
});
