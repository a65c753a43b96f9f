import { execFileSync } from 'node:child_process';

function saveInTimeZone(timeZone, { time, note, snapshot }) {
  const script = require.resolve('./support/saveInTimeZone');
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', script, time, note, JSON.stringify(snapshot)],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

it('keeps the date of an entry saved at 00:30 in Auckland and edited in Los Angeles', () => {
  const { snapshot } = saveInTimeZone('Pacific/Auckland', {
    time: '2026-03-10T00:30:00+13:00',
    note: 'Saved',
    snapshot: {},
  });
  const edit = saveInTimeZone('America/Los_Angeles', {
    time: '2026-03-09T18:00:00-07:00',
    note: 'Edited',
    snapshot,
  });

  expect(edit.today).toBe('2026-03-09');
  expect(edit.errors).toEqual({});
  expect(edit.entries).toMatchObject([
    { date: '2026-03-10', note: 'Edited', createdAt: '2026-03-09T11:30:00.000Z' },
  ]);
});
