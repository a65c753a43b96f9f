import { setImmediate, setTimeout } from 'node:timers/promises';

const IO_INTERVAL_MS = 3;

/**
 * Returns a function to await before CPU-bound work. Callers resume one at a time, in order, with
 * `IO_INTERVAL_MS` for I/O between them. Node accepts one connection per event loop iteration, so
 * without that interval new clients would wait in the accept queue behind every queued caller.
 */
export function createPacer(): () => Promise<void> {
  let lastSlot = Promise.resolve();
  return () => {
    // The timer must start after the previous caller's microtasks, or it would expire during them.
    lastSlot = lastSlot.then(() => setImmediate()).then(() => setTimeout(IO_INTERVAL_MS));
    return lastSlot;
  };
}
