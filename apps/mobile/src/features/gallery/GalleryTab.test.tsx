import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildLocation, buildMessage, buildPhoto, buildWorkspace } from '../../../test/builders';
import { ErrorResponse, FakeServer } from '../../../test/fakes/server';
import { buildGalleryItem } from '../../../test/galleryBuilders';
import { pressControl } from '../../../test/press';
import { renderApp } from '../../../test/renderApp';
import type { GalleryItem } from '../../api/api.gen';

const downtown = buildLocation();
const fair = buildLocation({ name: 'Spring fair', channel: 'event' });

async function openGallery(items: GalleryItem[]) {
  const server = new FakeServer();
  server.locations = [downtown, fair];
  server.on('GET /workspaces', { items: [buildWorkspace()] });
  server.on('GET /gallery', { items }).on('GET /gallery/latest', { items }).on('PUT /gallery/seen-marker', {});
  const app = await renderApp({ server });
  await fireEvent.press(await screen.findByRole('tab', { name: /^Gallery/ }));
  await screen.findByText(items.length > 0 ? 'Today' : 'No photos yet');
  return app;
}

const buildPhotoMessage = (locationId: string) => buildMessage({ kind: 'image', attachment: buildPhoto(), locationId });
const buildDeletion = (item: GalleryItem) =>
  buildMessage({ id: item.sourceId, kind: 'image', deletedAt: item.createdAt, version: 2 });
const listTiles = () => screen.queryAllByRole('button', { name: /^Photo by/ });

async function pickRetail() {
  await fireEvent.press(screen.getByRole('button', { name: 'Channel: any' }));
  await fireEvent.press(await screen.findByRole('radio', { name: /Retail/ }));
}

test('a live photo enters a filtered grid only when it matches', async () => {
  const { emitEvent } = await openGallery([]);
  await pickRetail();
  await screen.findByText('No matches');

  await emitEvent('message.new', buildPhotoMessage(fair.id));
  await emitEvent('message.new', buildPhotoMessage(downtown.id));

  expect(await screen.findByRole('button', { name: /^Photo by .*Downtown/ })).toBeVisible();
  expect(listTiles()).toHaveLength(1);
});

test('a deleted photo leaves the grid', async () => {
  const item = buildGalleryItem();
  const { emitEvent } = await openGallery([item]);

  await emitEvent('message.deleted', buildDeletion(item));

  expect(await screen.findByText('No photos yet')).toBeVisible();
});

test("a workspace's photos leave the grid when access ends, even if the refetch fails", async () => {
  const { server, emitEvent } = await openGallery([buildGalleryItem()]);
  server.on('GET /gallery', () => Promise.reject(new TypeError('Network request failed')));

  await emitEvent('access.changed', { id: 'workspace-1' });

  await waitFor(() => expect(listTiles()).toHaveLength(0));
});

test('a visit moves the seen marker to the newest photo', async () => {
  const item = buildGalleryItem();

  const { server } = await openGallery([item]);

  await waitFor(() =>
    expect(server.listRequests('PUT /gallery/seen-marker').at(-1)?.body).toEqual({ seenAt: item.createdAt }),
  );
});

test("a colleague's photo raises the badge, and is not marked seen from another tab", async () => {
  const { server, emitEvent } = await openGallery([]);
  await fireEvent.press(screen.getByRole('tab', { name: /^Workspaces/ }));
  server.badges = { gallery: 1 };

  await emitEvent('message.new', buildPhotoMessage(downtown.id));

  expect(await screen.findByRole('tab', { name: 'Gallery, 1 new' })).toBeVisible();
  expect(server.listRequests('PUT /gallery/seen-marker')).toEqual([]);
});

test('the overview counts the locations that have a recent photo', async () => {
  await openGallery([buildGalleryItem({ locationId: downtown.id })]);

  await fireEvent.press(screen.getByRole('tab', { name: 'By location' }));

  expect(await screen.findByText('Recent photos from 1 of 2')).toBeVisible();
});

test('the overview does not claim that a location without a readable photo has none', async () => {
  await openGallery([buildGalleryItem({ locationId: downtown.id })]);

  await fireEvent.press(screen.getByRole('tab', { name: 'By location' }));

  expect(await screen.findByRole('button', { name: 'Spring fair, Event, None shared with you' })).toBeVisible();
  expect(screen.getByText(/workspaces that you don't belong to/)).toBeVisible();
});

test("a broadcast's photo opens its broadcast", async () => {
  const item = buildGalleryItem({ source: 'broadcast', workspaceId: undefined, topicId: undefined });
  const { server, getRoute } = await openGallery([item]);
  server.on('GET /broadcasts/:id', new ErrorResponse(404, 'not_found'));

  await fireEvent.press(screen.getByRole('button', { name: /^Photo by/ }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Open broadcast' }));

  expect(getRoute()).toMatchObject({ name: 'BroadcastDetail', params: { broadcastId: item.sourceId } });
});

test.each([
  ['Location', 'Spring fair', { locationId: fair.id }],
  ['Date', 'Yesterday', { from: expect.any(String), to: expect.any(String) }],
  ['Workspace', 'Stores', { workspaceId: 'workspace-1' }],
])('the %s filter is sent to the server', async (filterName, optionName, expectedQuery) => {
  const { server } = await openGallery([]);

  await pressControl(`${filterName}: any`);
  await pressControl(optionName, 'radio');

  await screen.findByText('No matches');
  expect(server.listRequests('GET /gallery').at(-1).query).toMatchObject(expectedQuery);
});
