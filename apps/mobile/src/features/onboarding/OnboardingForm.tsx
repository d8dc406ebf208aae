import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { FormBody } from '../../ui/FormBody';
import { BottomBar } from '../../ui/BottomBar';
import { Screen } from '../../ui/Screen';
import { Intro } from '../auth/Intro';

interface OnboardingFormProps {
  title: string;
  text: string;
  submitLabel: string;
  submit: { run: () => void; isBusy: boolean; errorText?: string };
  children: ReactNode;
}

/** One step between sign-in and Home. */
export function OnboardingForm({ title, text, submitLabel, submit, children }: OnboardingFormProps) {
  const footer = (
    <BottomBar>
      <ErrorText text={submit.errorText} />
      <Button label={submitLabel} isBusy={submit.isBusy} onPress={submit.run} />
    </BottomBar>
  );
  return (
    <Screen>
      <FormBody footer={footer}>
        <Intro title={title}>{text}</Intro>
        {children}
      </FormBody>
    </Screen>
  );
}
