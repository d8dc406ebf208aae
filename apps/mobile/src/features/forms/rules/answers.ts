import type { FormDateRange, FormField, FormLineItem, FormValues } from '../../../api/api.gen';

/** A value together with the type of its field, which decides its shape. */
export type Answer =
  | { type: 'text' | 'choice' | 'date'; value: string }
  | { type: 'number' | 'money'; value: number }
  | { type: 'date_range'; value: FormDateRange }
  | { type: 'photo'; value: string[] }
  | { type: 'line_items'; value: FormLineItem[] };

/** Returns undefined for an absent, blank or empty value. */
export function getAnswer({ key, type }: FormField, values: FormValues): Answer | undefined {
  const value = values[key];
  const isEmpty = typeof value === 'string' ? value.trim() === '' : Array.isArray(value) && value.length === 0;
  return value === undefined || isEmpty ? undefined : ({ type, value } as Answer);
}
