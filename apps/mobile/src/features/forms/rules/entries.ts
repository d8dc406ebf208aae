import type { FormField, FormValue, FormValues, Submission } from '../../../api/api.gen';
import type { CalendarDate } from '../../../ui/calendarDates';
import type { AnyAttachment } from '../../media/attachment';
import { getAnswer, type Answer } from './answers';
import type { FieldErrors } from './errorCodes';
import { formatAmountInput, parseAmount } from './money';
import { formatNumberInput, parseNumber, type ParseResult } from './typedNumber';
import { validateValues } from './validation';

export interface LineEntry {
  id: string;
  description: string;
  amountText: string;
}

/**
 * What the user entered in one field, as typed. This is a stored format. Each control has its own properties, so a
 * draft stays readable when a new version of the template changes the type of a field.
 */
export interface Entry {
  text?: string;
  option?: string;
  date?: CalendarDate;
  start?: CalendarDate;
  end?: CalendarDate;
  photos?: AnyAttachment[];
  lines?: LineEntry[];
}

export type Entries = Partial<Record<string, Entry>>;

/** A line that was added and left empty is not submitted. */
export function listFilledLines({ lines = [] }: Entry): LineEntry[] {
  return lines.filter(({ description, amountText }) => (description + amountText).trim() !== '');
}

export function listPhotos(fields: FormField[], entries: Entries): AnyAttachment[] {
  return fields.flatMap(({ key, type }) => (type === 'photo' && entries[key]?.photos) || []);
}

/** Returns the value of a field, or undefined when it is empty. Adds the errors of typed numbers to `parseErrors`. */
function parseEntry(
  { key, type }: FormField,
  entry: Entry,
  currency: string,
  parseErrors: FieldErrors,
): FormValue | undefined {
  function takeNumber(path: string, { value, error }: ParseResult): number {
    if (error) parseErrors[path] = error;
    return value ?? 0;
  }

  const text = entry.text?.trim() || undefined;
  switch (type) {
    case 'text':
      return text;
    case 'number':
      return text && takeNumber(key, parseNumber(text));
    case 'money':
      return text && takeNumber(key, parseAmount(text, currency));
    case 'choice':
      return entry.option;
    case 'date':
      return entry.date;
    case 'date_range':
      return (entry.start ?? entry.end) && { start: entry.start ?? '', end: entry.end ?? '' };
    case 'photo':
      return entry.photos?.map(({ id }) => id);
    case 'line_items':
      return listFilledLines(entry).map(({ description, amountText }, index) => ({
        description: description.trim(),
        amount: takeNumber(
          `${key}.${index}.amount`,
          amountText.trim() ? parseAmount(amountText, currency) : { error: 'required' },
        ),
      }));
  }
}

/** Returns the values to submit. They are meaningful only without errors. */
export function parseEntries(fields: FormField[], entries: Entries, currency: string) {
  const values: FormValues = {};
  const parseErrors: FieldErrors = {};
  for (const field of fields) {
    const value = parseEntry(field, entries[field.key] ?? {}, currency, parseErrors);
    if (value !== undefined) values[field.key] = value;
  }
  return { values, errors: { ...validateValues(fields, values), ...parseErrors } };
}

/** What was filled in, whether it is stored on the server or still in the outbox. */
export type FilledForm = Pick<Submission, 'fields' | 'values' | 'currency'> & { attachments: AnyAttachment[] };

export function findPhotos({ attachments }: FilledForm, photoIds: string[]): AnyAttachment[] {
  return photoIds.flatMap((photoId) => attachments.find(({ id }) => id === photoId) ?? []);
}

function toEntry(answer: Answer, form: FilledForm): Entry {
  switch (answer.type) {
    case 'text':
      return { text: answer.value };
    case 'number':
      return { text: formatNumberInput(answer.value) };
    case 'money':
      return { text: formatAmountInput(answer.value, form.currency) };
    case 'choice':
      return { option: answer.value };
    case 'date':
      return { date: answer.value };
    case 'date_range':
      return answer.value;
    case 'photo':
      return { photos: findPhotos(form, answer.value) };
    case 'line_items':
      return {
        lines: answer.value.map(({ description, amount }, index) => ({
          id: String(index),
          description,
          amountText: formatAmountInput(amount, form.currency),
        })),
      };
  }
}

/** Reverses parseEntries. */
export function toEntries(form: FilledForm): Entries {
  return Object.fromEntries(
    form.fields.flatMap((field) => {
      const answer = getAnswer(field, form.values);
      return answer ? [[field.key, toEntry(answer, form)]] : [];
    }),
  );
}
