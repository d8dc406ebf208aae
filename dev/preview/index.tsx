import { App } from '@awning/mobile/src/app/App';
import type { RouteParams } from '@awning/mobile/src/features/common/feature';
import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { apiUrl } from './apiUrl';
import { LoginPicker } from './LoginPicker';
import { browserDevice } from './stubs/browserDevice';

const navigationRef = createNavigationContainerRef<RouteParams>();
// Playwright opens a screen directly through this reference.
Object.assign(window, { navigationRef });

// react-native-web always reports a font scale of 1. Playwright stores the one that it emulates.
Object.assign(Dimensions.get('window'), { fontScale: Number(localStorage.getItem('fontScale') ?? 1) });

// A phone's multiline input grows with its text, and a browser's does so only with this rule.
document.head.append(
  Object.assign(document.createElement('style'), { textContent: 'textarea { field-sizing: content }' }),
);

function Preview() {
  return (
    <>
      <App apiUrl={apiUrl} device={browserDevice} navigationRef={navigationRef} />
      {!navigator.webdriver && <LoginPicker />}
    </>
  );
}

registerRootComponent(Preview);
