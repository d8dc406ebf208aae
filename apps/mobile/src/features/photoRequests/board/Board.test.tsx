import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ErrorResponse } from '../../../../test/fakes/server';
import { buildEntry, buildResponse, buildSubmittedResponse, renderBoard } from '../../../../test/photoRequests';
import { pressControl } from '../../../../test/press';

const REVIEW_ROUTE = 'POST /photo-responses/:id/reviews';

test('overdue locations come first', async () => {
  await renderBoard([buildSubmittedResponse('airport'), buildResponse('riverside')], { dueAt: '2020-01-01T00:00:00Z' });

  const tiles = await screen.findAllByRole('button', { name: /^(Airport|Riverside), / });

  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
    'Riverside, Opened, overdue',
    'Airport, To review',
  ]);
});

test('a photo that waited for a signal shows both of its times', async () => {
  const entries = [buildEntry({ takenAt: '2027-01-04T06:00:00Z', createdAt: '2027-01-04T09:00:00Z' })];

  await renderBoard([buildSubmittedResponse('airport', { entries })]);

  expect(await screen.findByText(/Taken.*phone's clock.*Arrived/s)).toBeVisible();
});

test('an approval moves on to the next location that waits for review', async () => {
  const { server } = await renderBoard([buildSubmittedResponse('airport'), buildSubmittedResponse('riverside')]);
  server.on(REVIEW_ROUTE, buildSubmittedResponse('airport', { status: 'approved', version: 3 }));

  await pressControl('Review 2');
  await pressControl('Approve');

  expect(await screen.findByRole('heading', { name: 'Riverside' })).toBeVisible();
});

test('an approval that completes after Back leaves the board open', async () => {
  const { server, getRoute } = await renderBoard([buildSubmittedResponse('airport')]);
  let resolveReview;
  server.on(REVIEW_ROUTE, () => new Promise((resolve) => (resolveReview = resolve)));
  await pressControl('Review 1');
  await pressControl('Approve');
  await pressControl('Back');

  await act(async () => resolveReview(buildSubmittedResponse('airport', { status: 'approved', version: 3 })));

  await screen.findByText('Airport: approved');
  expect(getRoute().name).toBe('PhotoRequest');
});

test('an approved tile shows the answer that was approved, and not a later one', async () => {
  const entries = [
    buildEntry(),
    buildEntry({ kind: 'approval', attachments: [] }),
    buildEntry({ memberId: 'manager-1' }),
  ];

  await renderBoard([buildSubmittedResponse('airport', { status: 'approved', entries })]);

  expect(await screen.findByText('Priya Raman')).toBeVisible();
});

test('a review of an answer that has changed says so', async () => {
  const { server } = await renderBoard([buildSubmittedResponse('airport')]);
  server.on(REVIEW_ROUTE, new ErrorResponse(409, 'response_changed'));

  await pressControl('Review 1');
  await pressControl('Approve');

  expect(await screen.findByText(/^This answer has just changed/)).toBeVisible();
});

test('the back button of Android closes the note before the screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderBoard([buildSubmittedResponse('airport')]);
  await pressControl('Review 1');
  await pressControl('Retake');
  const [, handleBack] = addListener.mock.lastCall;

  await act(async () => handleBack());

  expect(screen.getByRole('button', { name: 'Approve' })).toBeVisible();
});

test('a location that is not on the board leads back', async () => {
  const { navigate } = await renderBoard([buildResponse('airport')]);

  await navigate('PhotoReview', { photoRequestId: 'request-1', responseId: 'response-riverside' });

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeVisible();
});

test('the export opens the share sheet with a CSV file', async () => {
  const { server, device } = await renderBoard([buildResponse('airport')]);
  server.on('GET /photo-requests/:id/export', 'Location');

  await pressControl('Export as CSV');

  await waitFor(() =>
    expect(device.sharing.shareTextFile).toHaveBeenCalledWith(
      expect.stringMatching(/^Winter window .*\.csv$/),
      'text/csv',
      expect.stringContaining('Location'),
    ),
  );
});
