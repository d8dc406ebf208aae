import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type { PhotoRequestProgress, PhotoResponseStatus } from '../../api/api.gen';
import type { ErrorTexts } from '../../api/errors';
import type { LucideIcon } from '../../ui/Icon';
import { pluralize } from '../../ui/strings';
import type { Tone } from '../../ui/tokens';
import { formatDueAt, lowercaseRelativeDay } from '../tasks/dueTime';
import { isPastDue } from './status';

export const MAX_NOTE_LENGTH = 1000;
export const MISSING_REQUEST_TEXT = "This photo request was withdrawn, or it isn't for your location.";

export const ERROR_TEXTS: ErrorTexts = {
  no_location_reached: 'Nobody who receives this works at those locations.',
  no_location_missing: 'Every location has answered.',
  location_deleted: 'This location was deleted, so nobody can send another photo.',
  response_changed: 'This answer has just changed. Look at it again before you decide.',
  response_not_reviewable: 'There is nothing to review here any more.',
};

export interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

/** What a reviewer sees. */
export const STATUS_APPEARANCES: Record<PhotoResponseStatus, StatusAppearance> = {
  unread: { label: 'Not opened', tone: 'neutral', icon: EyeOff },
  read: { label: 'Opened', tone: 'neutral', icon: Eye },
  retake_requested: { label: 'Retake asked', tone: 'warning', icon: RotateCcw },
  declined: { label: "Can't do", tone: 'danger', icon: Ban },
  submitted: { label: 'To review', tone: 'info', icon: ImageIcon },
  approved: { label: 'Approved', tone: 'primary', icon: CircleCheck },
};

/** "Due tomorrow, 14:00", or "Was due yesterday". */
export function formatDeadline(dueAt: string, now: number): string {
  const time = lowercaseRelativeDay(formatDueAt(dueAt, now));
  return `${isPastDue({ dueAt }, now) ? 'Was due' : 'Due'} ${time}`;
}

/** `label` is "3 of 6 locations sent a photo". */
export function describeProgress({ locationCount, submittedCount, approvedCount }: PhotoRequestProgress) {
  const photoCount = submittedCount + approvedCount;
  return {
    fraction: photoCount / Math.max(locationCount, 1),
    label: `${photoCount.toLocaleString()} of ${pluralize(locationCount, 'location')} sent a photo`,
  };
}
