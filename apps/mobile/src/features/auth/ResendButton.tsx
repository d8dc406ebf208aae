import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/tokens';

const RESEND_DELAY_SEC = 30;

function getSecondsLeft(sentAt: number): number {
  const elapsedSec = Math.floor((Date.now() - sentAt) / 1000);
  // A clock that was set back must not lengthen the wait.
  return elapsedSec < 0 ? 0 : RESEND_DELAY_SEC - elapsedSec;
}

interface ResendButtonProps {
  sentAt: number;
  isBusy: boolean;
  onPress: () => void;
}

/** Counts down from `sentAt` by the clock, because timers pause while the user is in the e-mail app. */
export function ResendButton({ sentAt, isBusy, onPress }: ResendButtonProps) {
  const [secondsLeft, setSecondsLeft] = useState(() => getSecondsLeft(sentAt));
  const isWaiting = secondsLeft > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setSecondsLeft(getSecondsLeft(sentAt)), 250);
    return () => clearInterval(timer);
  }, [sentAt, isWaiting]);

  if (!isWaiting) return <Button label="Send a new code" variant="text" isBusy={isBusy} onPress={onPress} />;
  return (
    <View style={styles.countdown}>
      <Text variant="secondary" color="textMuted" align="center" style={styles.digits}>
        Send a new code in 0:{String(secondsLeft).padStart(2, '0')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.button, justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
