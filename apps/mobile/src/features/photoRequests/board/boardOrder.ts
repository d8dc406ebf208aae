import type { PhotoRequestResponse, PhotoResponseStatus } from '../../../api/api.gen';
import { compareNames } from '../../../ui/strings';
import type { Directory } from '../../org/directory';

const STATUS_ORDER: PhotoResponseStatus[] = ['unread', 'read', 'retake_requested', 'declined', 'submitted', 'approved'];

/** Missing locations first and approved ones last, by name within each status. */
export function sortResponses(
  responses: PhotoRequestResponse[],
  locations: Directory['locations'],
): PhotoRequestResponse[] {
  const getName = ({ locationId }: PhotoRequestResponse) => locations[locationId]?.name ?? '';
  return [...responses].sort(
    (a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) || compareNames(getName(a), getName(b)),
  );
}
