import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDirective } from '../../../../test/broadcasts';
import { buildMember } from '../../../../test/builders';
import { ErrorResponse, FakeServer } from '../../../../test/fakes/server';
import { renderApp } from '../../../../test/renderApp';

/** The sender, one colleague and one removed member are in East. One more colleague is in no team, and West is empty. */
async function openComposer(device?) {
  const server = new FakeServer();
  server.member = buildMember({ id: 'manager-1', role: 'manager', teamIds: ['east'] });
  server.teams = ['East', 'West'].map((name) => ({ id: name.toLowerCase(), name, version: 1 }));
  server.members = [
    buildMember({ teamIds: ['east'] }),
    buildMember({ teamIds: ['east'], active: false }),
    buildMember(),
  ];
  server.on('POST /broadcasts', ({ body }) => buildDirective({ ...body, id: body.clientId }));
  const app = await renderApp({ server, device });
  await app.navigate('ComposeBroadcast');
  await screen.findByLabelText('Title');
  return app;
}

async function chooseTeam(name: RegExp) {
  await fireEvent.press(screen.getByRole('tab', { name: 'Selected teams' }));
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
  await fireEvent.press(screen.getByRole('button', { name: /^Done/ }));
}

async function pressSend(title: string) {
  await fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await fireEvent.press(screen.getByRole('button', { name: /^Send (announcement|directive)/ }));
}

async function sendRefusedBroadcast() {
  const { server } = await openComposer();
  server.on('POST /broadcasts', new ErrorResponse(400, 'empty_audience'));
  await pressSend('Winter window');
  await fireEvent.press(await screen.findByRole('button', { name: 'Send now' }));
}

test('the confirmation counts active recipients without the sender', async () => {
  await openComposer();

  await pressSend('Best December');

  expect(await screen.findByText('Send to 2 people?')).toBeVisible();
});

test('sends a directive to the chosen team', async () => {
  const { server } = await openComposer();
  await chooseTeam(/East/);
  await fireEvent.press(await screen.findByRole('switch', { name: 'Directive' }));

  await pressSend(' Winter window ');
  await fireEvent.press(await screen.findByRole('button', { name: 'Send now' }));

  await waitFor(() => expect(server.listRequests('POST /broadcasts')).toHaveLength(1));
  const expectedFields = { title: 'Winter window', audience: 'teams', teamIds: ['east'], isDirective: true };
  expect(server.listRequests('POST /broadcasts')[0].body).toMatchObject(expectedFields);
});

test('refuses a team with nobody in it', async () => {
  await openComposer();
  await chooseTeam(/West/);

  await pressSend('Winter window');

  expect(await screen.findByText(/Nobody else is in these teams/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send now' })).toBeNull();
});

test('the draft survives a restart', async () => {
  const { device, unmount } = await openComposer();
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Winter window');
  await unmount();

  await openComposer(device);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Winter window');
});

test('a refused broadcast stays in the feed with the reason', async () => {
  await sendRefusedBroadcast();

  expect(await screen.findByText(/Not sent. There is nobody in this audience/)).toBeVisible();
  expect(screen.getByText('Winter window')).toBeVisible();
});

test('a refused broadcast goes back to the composer', async () => {
  await sendRefusedBroadcast();

  await fireEvent.press(await screen.findByRole('button', { name: 'Edit and send again' }));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Winter window');
});
