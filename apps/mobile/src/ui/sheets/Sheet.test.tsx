import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './Sheet';

test('the content of a tall sheet ends above the keyboard', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));

  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <Sheet title="Members" isTall renderContent={() => null} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByLabelText('Members')).toHaveStyle({ paddingBottom: 300 - 34 });
});
