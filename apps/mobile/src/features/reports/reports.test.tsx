import { screen, waitFor } from '@testing-library/react-native';

import { FakeChatServer, openChat } from '../../../test/chat';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';

async function openReports() {
  const server = new FakeChatServer();
  server.member.role = 'admin';
  const createdAt = new Date().toISOString();
  const report = {
    id: 'report-1',
    reporterId: server.member.id,
    senderId: server.colleague.id,
    reason: 'spam',
    body: 'Buy now',
    createdAt,
    sentAt: createdAt,
  };
  server.on('GET /reports', { items: [report] }).on('PUT /reports/:id/resolution', {});
  const app = await renderApp({ server });
  await pressControl(/1 reported message/);
  await screen.findByText('Buy now');
  return app;
}

test('a report can also block the sender', async () => {
  const server = new FakeChatServer();
  server.addMessage();
  server.on('POST /messages/:id/reports', {}).on('PUT /preferences/blocks/:id', server.preferences);
  await openChat(server);
  await pressControl(/^Options: Maya/);
  await pressControl('Report');

  await pressControl('Spam', 'radio');
  await pressControl('Also block Maya', 'switch');
  await pressControl('Send report');

  await waitFor(() =>
    expect(server.listRequests('PUT /preferences/blocks/:id')[0].params.id).toBe(server.colleague.id),
  );
  expect(server.listRequests('POST /messages/:id/reports')[0].body.reason).toBe('spam');
});

test('an own message cannot be reported', async () => {
  const server = new FakeChatServer();
  server.addMessage({ senderId: server.member.id });
  await openChat(server);

  await pressControl(/^Options: Sam/);

  await screen.findByRole('button', { name: 'Delete' });
  expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
});

test('a dismissed report leaves the list', async () => {
  await openReports();

  await pressControl('Dismiss report');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a report that another admin resolved leaves the list', async () => {
  const { emitEvent } = await openReports();

  await emitEvent('report.resolved', { id: 'report-1' });

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
