import { useRef, useState } from 'react';
import { notifyError } from '@/stores/feedback';

/** Ignores calls while an earlier one runs, so a double tap is one action. */
export function useOneAtATime<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  return async (...args: Args): Promise<void> => {
    if (running.current) return;
    running.current = true;
    await action(...args).finally(() => (running.current = false));
  };
}

/** Runs one async action at a time, shows that it is busy, and says so if it fails. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError = notifyError,
) {
  const [busy, setBusy] = useState(false);
  const run = useOneAtATime(async (...args: Args) => {
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      setBusy(false);
    }
  });
  return { run, busy };
}
