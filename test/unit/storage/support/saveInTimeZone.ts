// Runs as a child process, because Jest cannot change the time zone of a running test.
// Arguments: the current time, a note, and the stored values as JSON.
import { toLocalDate } from '@/data/dates';
import { validateEntryFields } from '@/data/journal/validation';
import { createMemoryStorage } from '@/test/standIns/memoryStorage';

import { createFields, launchApp, relaunchApp } from './testApp';

async function saveNote(time: string, note: string, snapshotJson: string) {
  const app = await launchApp(createMemoryStorage(JSON.parse(snapshotJson)), time);
  const today = toLocalDate(app.clock.now());
  const original = app.journal.entries[0];
  const fields = { ...(original ?? createFields({ date: today })), note };
  const errors = validateEntryFields(fields, { today, original });
  await app.journal.saveEntry('entry', fields);

  const { entries } = (await relaunchApp(app)).journal;
  return { today, errors, entries, snapshot: app.memory.getSnapshot() };
}

const [time, note, snapshotJson] = process.argv.slice(2);
saveNote(time!, note!, snapshotJson!).then((result) =>
  process.stdout.write(JSON.stringify(result)),
);
