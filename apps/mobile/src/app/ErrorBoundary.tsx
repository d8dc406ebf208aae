import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { createStyles } from '../ui/theme';

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  return (
    <SafeAreaView style={useStyles().screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        text="Your drafts and anything waiting to send are safe on this phone."
      >
        <Button label="Restart Awning" onPress={onRestart} />
      </EmptyState>
    </SafeAreaView>
  );
}

/** Offers a restart, which mounts `children` again from what is stored. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch() {
    hideSplashScreen();
  }

  override render() {
    return this.state.hasFailed ? (
      <CrashScreen onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.surface } }));
