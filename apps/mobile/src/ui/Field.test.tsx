import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { ErrorText } from './Field';

test('an error is announced on iOS only, because Android reads its live region', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await render(<ErrorText text="Enter a name." />);

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Enter a name.']] : []);
});
