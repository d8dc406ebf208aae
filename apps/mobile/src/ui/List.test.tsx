import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { List } from './List';

function NameList({ names }) {
  return (
    <SafeAreaProvider>
      <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />
    </SafeAreaProvider>
  );
}

test('the late layout event of a removed row is ignored', async () => {
  await render(<NameList names={['Maya', 'Sam']} />);
  const { onLayout } = screen.getByText('Sam').parent.props;

  await screen.rerender(<NameList names={[]} />);

  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 60, width: 390, height: 60 } } })).not.toThrow();
});
