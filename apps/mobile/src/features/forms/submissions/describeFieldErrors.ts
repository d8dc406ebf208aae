import { DESCRIPTION_ERROR_TEXTS, getFieldErrorText } from '../fill/errorTexts';
import type { FilledForm } from '../rules/entries';
import { selectErrorsAt, type FieldErrors } from '../rules/errorCodes';

/** Returns one line for each error, in the order of the fields: "Items, item 2: Enter 0 or more." */
export function describeFieldErrors({ fields, currency }: FilledForm, errors: FieldErrors): string[] {
  return fields.flatMap(({ key, label, type }) =>
    Object.entries(selectErrorsAt(errors, key)).map(([path, code]) => {
      if (path === '') return `${label}: ${getFieldErrorText(type, code, { currency })}`;
      const [lineIndex, part] = path.split('.');
      const descriptionText = part === 'description' && code && DESCRIPTION_ERROR_TEXTS[code];
      return `${label}, item ${Number(lineIndex) + 1}: ${descriptionText || getFieldErrorText('money', code, { currency })}`;
    }),
  );
}
