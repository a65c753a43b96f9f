import { useRef } from 'react';

/** Returns a runner that ignores calls while a task is running, such as the second of two taps. */
export function useExclusiveTask() {
  const isRunningRef = useRef(false);

  return async function runExclusively(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await task().finally(() => {
      isRunningRef.current = false;
    });
  };
}
