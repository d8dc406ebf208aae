import { render, screen } from '@testing-library/react-native';

import { BottomBar } from './BottomBar';
import { Text } from './Text';

test('text in a bar grows less than text that scrolls', async () => {
  await render(
    <>
      <Text>Content</Text>
      <BottomBar>
        <Text>Reminder sent</Text>
      </BottomBar>
    </>,
  );

  expect(screen.getByText('Content')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('Reminder sent')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
