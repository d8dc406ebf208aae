import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { LucideIcon } from '../../ui/Icon';
import { useAppNavigation } from './feature';

interface UnavailableStateProps {
  icon?: LucideIcon;
  title?: string;
  text: string;
  /** Shown above the button. */
  children?: ReactNode;
}

/** Replaces a record that is gone or outside the member's access, and leads back. */
export function UnavailableState({
  icon = EyeOff,
  title = 'No longer available',
  text,
  children,
}: UnavailableStateProps) {
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={icon} tone="neutral" title={title} text={text}>
      {children}
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
