import { App } from '@awning/mobile/src/app/App';
import type { RouteParams } from '@awning/mobile/src/features/common/feature';
import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';

import { apiUrl } from './apiUrl';
import { LoginPicker } from './LoginPicker';
import { browserDevice } from './stubs/browserDevice';

const navigationRef = createNavigationContainerRef<RouteParams>();
// Playwright opens a screen directly through this reference.
Object.assign(window, { navigationRef });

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
