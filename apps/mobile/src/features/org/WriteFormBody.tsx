import type { ComponentProps } from 'react';

import { DisabledContext } from '../../ui/DisabledContext';
import { FormBody } from '../../ui/FormBody';
import { useIsReadOnly } from './trial';

/** A FormBody whose fields are disabled once the trial has ended. The footer stays enabled for the upgrade notice. */
export function WriteFormBody({ children, ...props }: ComponentProps<typeof FormBody>) {
  return (
    <FormBody {...props}>
      <DisabledContext value={useIsReadOnly()}>{children}</DisabledContext>
    </FormBody>
  );
}
