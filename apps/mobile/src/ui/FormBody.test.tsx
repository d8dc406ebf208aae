import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FormBody } from './FormBody';
import { spacing } from './tokens';

test('without a footer the content clears the home indicator', async () => {
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <FormBody>{null}</FormBody>
    </SafeAreaInsetsContext>,
  );

  const [scrollView] = screen.container.queryAll((element) => element.props.contentContainerStyle);

  expect(scrollView.props.contentContainerStyle).toContainEqual({ paddingBottom: spacing.xl + 34 });
});
