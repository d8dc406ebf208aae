import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Broadcast, ReceiptStatus } from '../../../api/api.gen';
import { KeyboardAvoidingBody } from '../../../ui/KeyboardAvoidingBody';
import { NoMatches } from '../../../ui/NoMatches';
import { SearchField } from '../../../ui/SearchField';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/tokens';
import { useDebouncedValue } from '../../../ui/useDebouncedValue';
import type { ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { QueryBoundary } from '../../common/QueryBoundary';
import { useBroadcastQuery } from '../broadcastApi';
import { getCompletionLabel } from '../labels';
import { ReceiptList } from './ReceiptList';

const MAX_TERM_LENGTH = 100;

function RecipientSearch({ broadcast }: { broadcast: Broadcast }) {
  const [status, setStatus] = useState<ReceiptStatus>('pending');
  const [searchText, setSearchText] = useState('');
  const term = useDebouncedValue(searchText.trim()) || undefined;
  const options = [
    { value: 'pending', label: 'Pending' },
    { value: 'completed', label: getCompletionLabel(broadcast) },
  ] as const;
  const noMatches = (
    <NoMatches text="Check the spelling, or look in the other list." onClear={() => setSearchText('')} />
  );

  return (
    <KeyboardAvoidingBody>
      <View style={styles.controls}>
        <SearchField
          autoFocus
          placeholder="Name or location"
          maxLength={MAX_TERM_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
        <SegmentedControl options={options} value={status} onChange={setStatus} />
      </View>
      <ReceiptList broadcast={broadcast} status={status} term={term} emptyState={term ? noMatches : undefined} />
    </KeyboardAvoidingBody>
  );
}

/** A screen of its own, because under a long broadcast the keyboard would cover the results. */
export function RecipientSearchScreen({ route }: ScreenProps<'RecipientSearch'>) {
  const query = useBroadcastQuery(route.params.broadcastId);
  return (
    <MemberScreen title="Recipients" subtitle={query.currentData?.title}>
      <QueryBoundary query={query}>{(broadcast) => <RecipientSearch broadcast={broadcast} />}</QueryBoundary>
    </MemberScreen>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm } });
