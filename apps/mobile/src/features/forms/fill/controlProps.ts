import type { FormField } from '../../../api/api.gen';
import type { FieldProps } from '../../../ui/Field';
import type { Entry } from '../rules/entries';
import type { FieldErrors } from '../rules/errorCodes';

/** What the control of every field type gets. */
export interface ControlProps {
  field: FormField;
  /** The label and the error, for the control's Field. */
  frame: FieldProps;
  entry: Entry;
  /** The errors of the field's parts, by the rest of their path. */
  errors: FieldErrors;
  currency: string;
  /** How many more photos the whole form holds. */
  remainingPhotoCount: number;
  onChange: (update: Entry | ((current: Entry) => Entry)) => void;
}
