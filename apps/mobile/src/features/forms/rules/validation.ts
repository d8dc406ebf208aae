/** The server's rules. apps/server/internal/form/testdata/validation_cases.json keeps both sides equal. */
import type { FormDateRange, FormField, FormValues } from '../../../api/api.gen';
import { isCalendarDate } from '../../../ui/calendarDates';
import { countCharacters, MAX_BODY_LENGTH } from '../../../ui/strings';
import { MAX_ATTACHMENT_COUNT } from '../../media/attachment';
import { getAnswer, type Answer } from './answers';
import { collectErrors, type FieldErrorCode, type FieldErrors } from './errorCodes';

export const MAX_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_FIELD_COUNT = 50;
export const MAX_OPTION_COUNT = 100;
export const MAX_LINE_ITEM_COUNT = 100;
const MAX_NUMBER = 999_999_999_999;

type Check = FieldErrorCode | undefined;

function checkText(text: string, maxLength: number): Check {
  if (text.trim() === '') return 'required';
  return countCharacters(text.trim()) > maxLength ? 'too_long' : undefined;
}

function checkNumber(value: number): Check {
  if (!Number.isFinite(value)) return 'invalid';
  if (value < 0) return 'negative';
  return value > MAX_NUMBER ? 'too_large' : undefined;
}

function checkAmount(amount: number): Check {
  return Number.isInteger(amount) ? checkNumber(amount) : 'invalid';
}

function checkDate(date: string): Check {
  if (date === '') return 'required';
  return isCalendarDate(date) ? undefined : 'invalid';
}

function checkDateRange({ start, end }: FormDateRange): Check {
  return checkDate(start) ?? checkDate(end) ?? (end < start ? 'end_before_start' : undefined);
}

/** `photoCount` is the number of photos in this field and the earlier ones. */
function checkAnswer(field: FormField, answer: Answer, photoCount: number): Check {
  switch (answer.type) {
    case 'text':
      return typeof answer.value === 'string' ? checkText(answer.value, MAX_BODY_LENGTH) : 'invalid';
    case 'choice':
      return field.options?.includes(answer.value) ? undefined : 'unknown_option';
    case 'date':
      return checkDate(answer.value);
    case 'date_range':
      return checkDateRange(answer.value);
    case 'number':
      return checkNumber(answer.value);
    case 'money':
      return checkAmount(answer.value);
    case 'photo':
      return photoCount > MAX_ATTACHMENT_COUNT ? 'too_many' : undefined;
    case 'line_items':
      return answer.value.length > MAX_LINE_ITEM_COUNT ? 'too_many' : undefined;
  }
}

/** Returns what prevents submitting `values`. */
export function validateValues(fields: FormField[], values: FormValues): FieldErrors {
  const checks: [string, Check][] = Object.keys(values)
    .filter((key) => !fields.some((field) => field.key === key))
    .map((key) => [key, 'unknown_field']);
  let photoCount = 0;
  for (const field of fields) {
    const answer = getAnswer(field, values);
    if (answer?.type === 'photo') photoCount += answer.value.length;
    if (answer) checks.push([field.key, checkAnswer(field, answer, photoCount)]);
    else if (field.required) checks.push([field.key, 'required']);
    if (answer?.type !== 'line_items') continue;
    answer.value.forEach(({ description, amount }, index) => {
      checks.push([`${field.key}.${index}.description`, checkText(description, MAX_DESCRIPTION_LENGTH)]);
      checks.push([`${field.key}.${index}.amount`, checkAmount(amount)]);
    });
  }
  return collectErrors(checks);
}

/** Returns what prevents publishing `fields`. */
export function validateFields(fields: FormField[]): FieldErrors {
  if (fields.length === 0) return { fields: 'required' };
  const requiredPhotoFields = fields.filter(({ type, required }) => type === 'photo' && required);
  return collectErrors(
    fields.flatMap((field, index): [string, Check][] => {
      const lacksOptions = field.type === 'choice' && !field.options?.some((option) => option.trim() !== '');
      const exceedsPhotoLimit = requiredPhotoFields.indexOf(field) >= MAX_ATTACHMENT_COUNT;
      return [
        [`fields.${index}.label`, checkText(field.label, MAX_LABEL_LENGTH)],
        [`fields.${index}.options`, lacksOptions ? 'required' : undefined],
        [`fields.${index}.required`, exceedsPhotoLimit ? 'too_many' : undefined],
      ];
    }),
  );
}
