import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Camera from 'lucide-react-native/icons/camera';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hash from 'lucide-react-native/icons/hash';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Receipt from 'lucide-react-native/icons/receipt-text';
import TrainFront from 'lucide-react-native/icons/train-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Type from 'lucide-react-native/icons/type';

import type { ApproverRole, BuiltInForm, FormFieldType, SubmissionStatus } from '../../api/api.gen';
import type { ErrorTexts } from '../../api/errors';
import type { LucideIcon } from '../../ui/Icon';
import type { Tone } from '../../ui/tokens';

export const FORM_ERROR_TEXTS: ErrorTexts = {
  template_retired: 'This form has been retired.',
  currency_changed: "Your organization's currency has changed. Check the amounts and send it again.",
  submission_closed: 'It has already been decided.',
};

export const APPROVER_NAMES: Record<ApproverRole, string> = { manager: 'a manager', admin: 'an admin' };

export const STATUS_PILLS: Record<SubmissionStatus, { label: string; tone: Tone }> = {
  submitted: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'primary' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export const FIELD_TYPES: Record<FormFieldType, { label: string; description: string; icon: LucideIcon }> = {
  text: { label: 'Text', description: 'A few words or a longer note', icon: Type },
  number: { label: 'Number', description: 'A count or a measurement', icon: Hash },
  money: { label: 'Money', description: 'One amount in your currency', icon: Banknote },
  date: { label: 'Date', description: 'One day', icon: Calendar },
  date_range: { label: 'Date range', description: 'A first and a last day', icon: CalendarRange },
  choice: { label: 'Choice', description: 'One of the options you list', icon: CircleDot },
  photo: { label: 'Photo', description: 'One or more photos', icon: Camera },
  line_items: { label: 'Item lines', description: 'Items with amounts and a total', icon: ListPlus },
};

const BUILT_IN_TILES: Record<BuiltInForm, { icon: LucideIcon; tone: Tone }> = {
  leave: { icon: TreePalm, tone: 'warning' },
  travel: { icon: TrainFront, tone: 'info' },
  expense: { icon: Receipt, tone: 'primary' },
};

/** Returns the IconTile props of a template. */
export function getTemplateTile(builtIn: BuiltInForm | undefined): { icon: LucideIcon; tone: Tone } {
  return builtIn ? BUILT_IN_TILES[builtIn] : { icon: ClipboardList, tone: 'primary' };
}

/** Returns the Pill props of a submission that is still in the outbox. */
export function getQueuePill({ failureCode }: { failureCode?: string }): { label: string; tone: Tone } {
  return failureCode ? { label: 'Not sent', tone: 'danger' } : { label: 'Waiting to send', tone: 'info' };
}
