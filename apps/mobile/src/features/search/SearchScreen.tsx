import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchType } from '../../api/api.gen';
import { selectIsOffline } from '../../sync/connectionSlice';
import { useAppSelector } from '../../sync/hooks';
import { Chip, ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { KeyboardAvoidingBody } from '../../ui/KeyboardAvoidingBody';
import { SearchField } from '../../ui/SearchField';
import { spacing } from '../../ui/tokens';
import { useDebouncedValue } from '../../ui/useDebouncedValue';
import { MemberScreen } from '../common/MemberScreen';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';
import { useRecentSearches } from './useRecentSearches';

const MAX_QUERY_LENGTH = 200;

const TYPE_OPTIONS: { type: SearchType | undefined; label: string }[] = [
  { type: undefined, label: 'All' },
  { type: 'message', label: 'Messages' },
  { type: 'file', label: 'Files' },
  { type: 'task', label: 'Tasks' },
  { type: 'form', label: 'Forms' },
  { type: 'broadcast', label: 'Broadcasts' },
];

export function SearchScreen() {
  const [typedText, setTypedText] = useState('');
  const [type, setType] = useState<SearchType>();
  const text = typedText.trim();
  const debouncedText = useDebouncedValue(text);
  const isOffline = useAppSelector(selectIsOffline);
  const recentSearches = useRecentSearches();

  function renderBody() {
    if (isOffline) {
      return (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Search needs a connection"
          text="Results will appear as soon as you're back online."
        />
      );
    }
    if (text === '' || debouncedText === '') return <RecentSearches onPick={setTypedText} />;
    return <SearchResults text={debouncedText} type={type} onClearType={() => setType(undefined)} />;
  }

  return (
    <MemberScreen
      headerContent={
        <SearchField
          placeholder="Search"
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
          onSubmitEditing={() => text !== '' && recentSearches.add(text)}
        />
      }
    >
      <View style={styles.types}>
        <ChipRow>
          {TYPE_OPTIONS.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option.type === type}
              onPress={() => setType(option.type)}
            />
          ))}
        </ChipRow>
      </View>
      <KeyboardAvoidingBody>{renderBody()}</KeyboardAvoidingBody>
    </MemberScreen>
  );
}

const styles = StyleSheet.create({ types: { paddingTop: spacing.xs } });
