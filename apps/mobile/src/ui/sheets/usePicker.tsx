import { useCallback } from 'react';

import { PickerContent, type PickerOptions } from './PickerContent';
import { useSheets } from './useSheets';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

/** Returns a function that opens a sheet for choosing one or several options. */
export function usePicker(): (options: PickerOptions & { title: string }) => void {
  const { showSheet } = useSheets();
  return useCallback(
    ({ title, ...options }) => {
      const hasSearch = options.options.length > MAX_OPTIONS_WITHOUT_SEARCH;
      showSheet({
        title,
        isTall: hasSearch,
        renderContent: (close) => <PickerContent {...options} hasSearch={hasSearch} close={close} />,
      });
    },
    [showSheet],
  );
}
