import type { Attachment, PhotoRequest, PhotoRequestResponse, PhotoResponseEntry } from '../../api/api.gen';

/** A photo that arrives within this time of being taken shows one time only. */
const MAX_PROMPT_ARRIVAL_MS = 2 * 60_000;

/** Whether the location still has to answer. */
export function isOpen({ status }: Pick<PhotoRequestResponse, 'status'>): boolean {
  return status === 'unread' || status === 'read' || status === 'retake_requested';
}

/** The picture that the camera shows over its preview. */
export function findReference({ attachments }: PhotoRequest): Attachment | undefined {
  return attachments.find(({ kind }) => kind === 'image');
}

export function isPastDue({ dueAt }: Pick<PhotoRequest, 'dueAt'>, now: number): boolean {
  return now > Date.parse(dueAt);
}

/**
 * The answers of the latest attempt that has any, oldest first. Its photos outrank its declines, and an answer that
 * arrived after its approval is left out, because nobody has reviewed it.
 */
export function listLatestAnswers({ entries }: PhotoRequestResponse): PhotoResponseEntry[] {
  const followsApproval = ({ attempt }: PhotoResponseEntry, index: number) =>
    entries.slice(0, index).some((earlier) => earlier.kind === 'approval' && earlier.attempt === attempt);
  const answers = entries.filter(
    (entry, index) => (entry.kind === 'photos' || entry.kind === 'decline') && !followsApproval(entry, index),
  );
  const latestAttempt = Math.max(...answers.map(({ attempt }) => attempt));
  const latestAnswers = answers.filter(({ attempt }) => attempt === latestAttempt);
  const photoAnswers = latestAnswers.filter(({ kind }) => kind === 'photos');
  return photoAnswers.length > 0 ? photoAnswers : latestAnswers;
}

/** Returns `takenAt` when it differs from the time of arrival, as after an upload that waited for a signal. */
export function getSeparateTakenAt({ takenAt, createdAt }: PhotoResponseEntry): string | undefined {
  return takenAt && Math.abs(Date.parse(createdAt) - Date.parse(takenAt)) > MAX_PROMPT_ARRIVAL_MS ? takenAt : undefined;
}
