import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDirective } from '../../../../test/broadcasts';
import { createChainServer } from '../../../../test/photoRequests';
import { pressControl } from '../../../../test/press';
import { renderApp } from '../../../../test/renderApp';

async function composePhotoRequest() {
  const server = createChainServer({ id: 'manager-1', role: 'manager' });
  server.on('POST /broadcasts', ({ body }) => buildDirective({ ...body, id: body.clientId }));
  await (await renderApp({ server })).navigate('ComposeBroadcast');
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Winter window');
  await pressControl('Directive', 'switch');
  await pressControl('Ask each location for a photo', 'switch');
  return server;
}

test('the composer names the locations where no recipient works', async () => {
  await composePhotoRequest();

  expect(await screen.findByText('Asks 1 location · 1 person')).toBeVisible();
  expect(screen.getByText("No recipient works at Airport, Riverside, so they won't be asked.")).toBeVisible();
});

test('a location field that is still empty shows no error before sending', async () => {
  await composePhotoRequest();

  await pressControl('Choose', 'tab');

  expect(screen.getByText('Chosen locations', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('Choose at least one location.', { includeHiddenElements: true })).toBeNull();
});

test('a request that reaches no location is not sent', async () => {
  await composePhotoRequest();

  await pressControl('By channel', 'tab');
  await pressControl('Send directive');

  expect(screen.getByText('Choose a channel that has locations.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send now' })).toBeNull();
});

test('turning the directive into an announcement drops its photo request', async () => {
  const server = await composePhotoRequest();

  await pressControl('Directive', 'switch');
  await pressControl('Send announcement');
  await pressControl('Send now');

  await waitFor(() => expect(server.listRequests('POST /broadcasts')).toHaveLength(1));
  expect(server.listRequests('POST /broadcasts')[0].body).not.toHaveProperty('photoRequest');
});

async function openRequestList() {
  const server = createChainServer({ id: 'manager-1', role: 'manager' });
  server.on('GET /photo-requests', { items: [] });
  await renderApp({ server });
  await pressControl(/^Broadcasts/, 'tab');
  await pressControl('Photo requests');
  await screen.findByText('No photo requests yet');
}

test('the list of photo requests opens the composer with the request turned on', async () => {
  await openRequestList();

  await pressControl('New photo request');

  expect(await screen.findByRole('switch', { name: 'Ask each location for a photo' })).toBeChecked();
});

test('a new photo request keeps a draft that has content', async () => {
  await openRequestList();
  await pressControl('New photo request');
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Winter window');
  await pressControl('Back');

  await pressControl('New photo request');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Winter window');
});

test('a photo request left empty does not carry over into the next broadcast', async () => {
  await openRequestList();
  await pressControl('New photo request');
  await pressControl('Back');
  await pressControl('All');

  await pressControl('New broadcast');

  expect(await screen.findByRole('switch', { name: 'Directive' })).not.toBeChecked();
});
