import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDirective, buildReceipt, renderAsRecipient, SENT_AT } from '../../../../test/broadcasts';

async function openDirectivesFromHome() {
  const app = await renderAsRecipient();
  await screen.findByRole('button', { name: 'Directives, 1 waiting' });
  await app.emitEvent('broadcast.new', buildDirective({ id: 'broadcast-2', title: 'Fire exits' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Directives, 2 waiting' }));
  return app;
}

test('the Home card opens the filtered feed when several directives wait', async () => {
  await openDirectivesFromHome();

  expect(await screen.findByRole('button', { name: 'To acknowledge' })).toBeSelected();
});

test('a directive acknowledged on another phone leaves the filtered feed', async () => {
  const { emitEvent } = await openDirectivesFromHome();
  await screen.findByText('Winter window');

  await emitEvent('broadcast.receipt', buildReceipt({ readAt: SENT_AT, acknowledgedAt: SENT_AT, version: 3 }));

  await waitFor(() => expect(screen.queryByText('Winter window')).toBeNull());
});
