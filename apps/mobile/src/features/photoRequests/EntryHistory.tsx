import { Fragment } from 'react';

import type { PhotoRequestResponse } from '../../api/api.gen';
import { Text } from '../../ui/Text';
import { useServerNow } from '../common/account';
import { EntryRow } from './EntryRow';
import { EntryTimes } from './EntryTimes';

/** A location's answers and reviews by attempt, newest first. */
export function EntryHistory({ response }: { response: PhotoRequestResponse }) {
  const now = useServerNow();
  const entries = [...response.entries].reverse().sort((a, b) => b.attempt - a.attempt);
  return entries.map((entry, index) => (
    <Fragment key={entry.id}>
      {entry.attempt !== entries[index - 1]?.attempt && (
        <Text role="heading" variant="secondary" weight="semibold" color="textMuted">
          {response.attempt > 1 ? `Attempt ${entry.attempt}` : 'Activity'}
        </Text>
      )}
      <EntryRow entry={entry}>
        <EntryTimes entry={entry} now={now} />
      </EntryRow>
    </Fragment>
  ));
}
