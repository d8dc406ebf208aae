import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '../../ui/FormTextField';
import { validateText } from '../../ui/strings';

const MAX_NAME_LENGTH = 60;

type NameFieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values>> & { blankError: string };

/** The required name of an organization, a member, a team or a location. */
export function NameField<Values extends FieldValues>({ blankError, ...props }: NameFieldProps<Values>) {
  return (
    <FormTextField
      autoCapitalize="words"
      {...props}
      validate={(name) => validateText(name, MAX_NAME_LENGTH, blankError)}
    />
  );
}

/** The props of the NameField for the member's own name. */
export const DISPLAY_NAME_FIELD = {
  name: 'displayName',
  label: 'Your name',
  hint: 'Your colleagues see this name.',
  blankError: 'Enter your name.',
  autoComplete: 'name',
} as const;

/** The props of the NameField for the organization's name. */
export const ORG_NAME_FIELD = {
  name: 'name',
  label: 'Organization name',
  blankError: 'Enter the name of your organization.',
  autoComplete: 'organization',
} as const;
