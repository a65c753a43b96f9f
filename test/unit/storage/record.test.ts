import { launchApp, type TestApp } from './support/testApp';

function createCounter(app: TestApp, scope) {
  return app.stores.gateway.createRecord({
    name: 'counter',
    scope,
    parse: (data) => (typeof data === 'number' ? data : null),
  });
}

const incrementCount = (count) => (count ?? 0) + 1;

describe('a stored record', () => {
  it('applies concurrent updates one after another', async () => {
    const counter = createCounter(await launchApp(), 'app');
    const results = await Promise.all([
      counter.update(incrementCount),
      counter.update(incrementCount),
      counter.read(),
    ]);
    expect(results).toEqual([1, 2, 2]);
  });

  it('reads as null once removed', async () => {
    const counter = createCounter(await launchApp(), 'app');
    await counter.update(incrementCount);
    await counter.remove();
    expect(await counter.read()).toBeNull();
  });

  it('sets invalid data aside instead of overwriting it', async () => {
    const app = await launchApp();
    await app.memory.setItem('hopstamp/app/counter', '{"version":1,"data":"seven"}');
    await createCounter(app, 'app').update(incrementCount);
    expect(await app.memory.getItem('hopstamp/app/counter')).toBe(
      '{"version":1,"damaged":["seven"],"data":1}',
    );
  });

  it.each([
    ['journal', null],
    ['app', 1],
  ])('in the %s scope reads as %p after the journal is cleared', async (scope, expected) => {
    const app = await launchApp();
    const counter = createCounter(app, scope);
    await counter.update(incrementCount);
    await app.journal.clearJournal();
    expect(await counter.read()).toBe(expected);
  });
});
