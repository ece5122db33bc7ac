import { useCallback, useEffect, useRef } from 'react';

interface AbortableTask {
  /** Runs `task` unless an earlier one is still running and has not been aborted. */
  runTask: (task: (signal: AbortSignal) => Promise<void>) => Promise<void>;
  abortTask: () => void;
}

/** For work that the user starts and may cancel. Unmounting aborts it too. */
export function useAbortableTask(): AbortableTask {
  const controllerRef = useRef<AbortController>(null);
  const abortTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => abortTask, [abortTask]);

  async function runTask(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    if (controllerRef.current?.signal.aborted === false) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    await task(controller.signal).finally(() => controller.abort());
  }

  return { runTask, abortTask };
}
