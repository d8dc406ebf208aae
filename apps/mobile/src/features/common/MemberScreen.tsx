import { Screen, type ScreenProps } from '../../ui/Screen';
import { ConnectionBanner } from './ConnectionBanner';

/** A stack screen of the `member` stage, with the connection banner under its header. */
export function MemberScreen({ children, ...props }: ScreenProps) {
  return (
    <Screen {...props}>
      <ConnectionBanner />
      {children}
    </Screen>
  );
}
