import { countDays, formatCalendarDate, formatCalendarRange } from '../../../ui/calendarDates';
import { pluralize } from '../../../ui/strings';
import { getAnswer, type Answer } from '../rules/answers';
import type { FilledForm } from '../rules/entries';
import { formatMoney, sumAmounts } from '../rules/money';
import { MAX_FRACTION_DIGITS } from '../rules/typedNumber';

/** Item lines are their total, and photos their count. */
export function formatAnswer(answer: Answer, currency: string): string {
  switch (answer.type) {
    case 'text':
    case 'choice':
      return answer.value;
    case 'number':
      return answer.value.toLocaleString(undefined, { maximumFractionDigits: MAX_FRACTION_DIGITS });
    case 'money':
      return formatMoney(answer.value, currency);
    case 'date':
      return formatCalendarDate(answer.value);
    case 'date_range':
      return `${formatCalendarRange(answer.value)} · ${pluralize(countDays(answer.value), 'day')}`;
    case 'photo':
      return pluralize(answer.value.length, 'photo');
    case 'line_items':
      return formatMoney(sumAmounts(answer.value), currency);
  }
}

/** The line under a row's title: the dates of a request without an amount, or else the amount and the first text. */
export function summarizeAnswers({ fields, values, currency }: FilledForm): string {
  const answers = fields.flatMap((field) => getAnswer(field, values) ?? []);
  const findAnswer = (...types: Answer['type'][]) => answers.find(({ type }) => types.includes(type));
  const amount = findAnswer('line_items', 'money');
  const detail =
    (amount ? undefined : findAnswer('date_range')) ?? findAnswer('text', 'choice', 'date') ?? findAnswer('photo');
  return [amount, detail].flatMap((answer) => (answer ? formatAnswer(answer, currency) : [])).join(' · ');
}

/** Every answer as plain text, for copying. */
export function describeAnswers({ fields, values, currency }: FilledForm): string {
  return fields
    .flatMap((field) => {
      const answer = getAnswer(field, values);
      if (!answer) return [];
      const items = answer.type === 'line_items' ? answer.value : [];
      return [
        `${field.label}: ${formatAnswer(answer, currency)}`,
        ...items.map(({ description, amount }) => `  ${description}: ${formatMoney(amount, currency)}`),
      ];
    })
    .join('\n');
}
