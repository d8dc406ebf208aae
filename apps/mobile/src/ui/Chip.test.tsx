import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { Chip, ChipRow } from './Chip';

const renderRow = (isSelected) => (
  <ChipRow>
    <Chip label="Sent by me" isSelected={isSelected} onPress={jest.fn()} />
  </ChipRow>
);

test('a row scrolls a chip that becomes selected to its center', async () => {
  const windowWidth = Dimensions.get('window').width;
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  await render(renderRow(false));
  await fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout: { x: windowWidth, width: 100 } } });

  await screen.rerender(renderRow(true));

  expect(scrollTo.mock.calls).toEqual([[{ x: windowWidth / 2 + 50 }]]);
});
