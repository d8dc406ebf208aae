import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface NoMatchesProps {
  text?: string;
  clearLabel?: string;
  onClear: () => void;
}

/** The state of a list whose search leaves no row. */
export function NoMatches({
  text = 'Check the spelling, or try fewer letters.',
  clearLabel = 'Clear search',
  onClear,
}: NoMatchesProps) {
  return (
    <EmptyState icon={SearchX} tone="neutral" title="No matches" text={text}>
      <Button label={clearLabel} variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
