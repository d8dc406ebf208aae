import type { Broadcast } from '../../api/api.gen';
import type { ErrorTexts } from '../../api/errors';

export const ERROR_TEXTS: ErrorTexts = {
  empty_audience: 'There is nobody in this audience to receive it.',
  broadcast_retracted: 'This broadcast was withdrawn.',
  nobody_pending: 'Nobody is pending any more.',
  reminder_too_soon: 'You can remind people once an hour.',
};

export function getKindLabel({ isDirective }: Pick<Broadcast, 'isDirective'>): string {
  return isDirective ? 'Directive' : 'Announcement';
}

/** What a recipient who is no longer pending has done. */
export function getCompletionLabel({ isDirective }: Pick<Broadcast, 'isDirective'>): string {
  return isDirective ? 'Acknowledged' : 'Read';
}
