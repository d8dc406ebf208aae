import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** The options of a screen that renders MediaViewer. The back gesture of iOS would compete with swiping. */
export const VIEWER_SCREEN_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', gestureEnabled: false };
