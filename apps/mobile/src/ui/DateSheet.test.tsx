import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { useDateSheet } from './DateSheet';
import { SheetHost } from './sheets/SheetHost';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ firstWeekday: 7 }] }));

async function openSheet(method: 'pickDate' | 'pickDateRange', options = {}) {
  const onPick = jest.fn();
  function Opener() {
    const sheet = useDateSheet();
    return (
      <Button
        label="Open"
        onPress={() => sheet[method]({ title: 'Date', initialDate: '2027-03-01', onPick, ...options })}
      />
    );
  }
  await render(
    <SheetHost>
      <Opener />
    </SheetHost>,
  );
  await fireEvent.press(screen.getByText('Open'));
  return onPick;
}

test('picks a day of the next month as a calendar date', async () => {
  const onPick = await openSheet('pickDate');

  await fireEvent.press(screen.getByLabelText('Next month'));
  await fireEvent.press(screen.getByText('9'));

  expect(onPick).toHaveBeenCalledWith('2027-04-09');
});

test('orders a range whose last day is pressed first', async () => {
  const onPick = await openSheet('pickDateRange');

  await fireEvent.press(screen.getByText('12'));
  await fireEvent.press(screen.getByText('8'));
  await fireEvent.press(screen.getByText(/^Use/));

  expect(onPick).toHaveBeenCalledWith({ start: '2027-03-08', end: '2027-03-12' });
});

test('ignores a day before minDate', async () => {
  const onPick = await openSheet('pickDate', { minDate: '2027-03-10' });

  await fireEvent.press(screen.getByText('9'));

  expect(onPick).not.toHaveBeenCalled();
});

test("starts the week on the locale's first weekday", async () => {
  await openSheet('pickDate');

  expect(screen.getAllByText(/^(Sat|Sun|Mon)$/, { includeHiddenElements: true })[0]).toHaveTextContent('Sat');
});
