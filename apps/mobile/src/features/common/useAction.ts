import { useRef, useState } from 'react';

import { getErrorText, type ErrorTexts } from '../../api/errors';
import { useToast } from '../../ui/Toast';

interface ActionOptions {
  /** The wording of this action's own error codes. */
  errorTexts?: ErrorTexts;
  /** Reports a failure as a toast, for an action without a form to show it in. */
  hasErrorToast?: boolean;
}

/** Runs an asynchronous action once at a time, and tracks its progress and its error in users' words. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { errorTexts, hasErrorToast }: ActionOptions = {},
) {
  const showToast = useToast();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  async function runAction(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setErrorText(undefined);
    try {
      await action(...args);
    } catch (error) {
      (hasErrorToast ? showToast : setErrorText)(getErrorText(error, errorTexts));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return {
    run: (...args: Args) => void runAction(...args),
    isBusy,
    errorText,
    clearError: () => setErrorText(undefined),
  };
}
