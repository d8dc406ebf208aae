import type { Role } from '../../api/api.gen';
import { ROLE_LABELS } from '../common/account';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  member: 'Chats, does tasks, submits forms',
  manager: 'Also broadcasts and approves',
  admin: 'Also runs the organization',
};

export const ROLE_OPTIONS = (Object.keys(ROLE_LABELS) as Role[]).map((role) => ({
  id: role,
  title: ROLE_LABELS[role],
  subtitle: ROLE_DESCRIPTIONS[role],
}));

/** Joins the names of those `records` whose ID is in `ids`. It returns undefined when there are none. */
export function formatNames(records: { id: string; name: string }[], ids: string[]): string | undefined {
  const names = records.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
  return names.join(', ') || undefined;
}

export function toPickerOptions(records: { id: string; name: string }[]) {
  return records.map(({ id, name }) => ({ id, title: name }));
}

export function getName({ name }: { name: string }): string {
  return name;
}
