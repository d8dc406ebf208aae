import type { ErrorTexts } from '../../api/errors';
import { useSheets } from '../../ui/sheets/useSheets';
import { useAction } from './useAction';

export type Confirmation = Parameters<ReturnType<typeof useSheets>['confirm']>[0];

/** Runs `action` once the user confirms, and reports a failure as a toast. It is destructive unless stated otherwise. */
export function useConfirmedAction(
  confirmation: Confirmation,
  action: () => Promise<unknown>,
  errorTexts?: ErrorTexts,
) {
  const { confirm } = useSheets();
  const { run, isBusy } = useAction(action, { errorTexts, hasErrorToast: true });
  return {
    isBusy,
    run: () => void confirm({ isDestructive: true, ...confirmation }).then((isConfirmed) => isConfirmed && run()),
  };
}
