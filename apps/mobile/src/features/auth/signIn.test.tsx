import { fireEvent, screen } from '@testing-library/react-native';

import { ErrorResponse, FakeServer } from '../../../test/fakes/server';
import { renderApp } from '../../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

function advanceClock(durationMs: number) {
  const getNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getNow() + durationMs);
}

function openSignIn(device?) {
  const server = new FakeServer().on('POST /auth/code', {}).on('POST /auth/verify', { token: 'new-token' });
  return renderApp({ server, device, isSignedIn: false });
}

async function submitEmail(email = 'shop@example.com') {
  await fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function openCodeScreen(email?) {
  const app = await openSignIn();
  await submitEmail(email);
  await screen.findByLabelText('Code');
  return app;
}

const enterCode = (text: string) => fireEvent.changeText(screen.getByLabelText('Code'), text);

test('a pasted code signs in without another tap', async () => {
  const { server, device } = await openCodeScreen(' Shop@Example.com');

  await enterCode('481 902');

  await screen.findByRole('tab', { name: /^Workspaces/ });
  expect(server.listRequests('POST /auth/verify')[0].body).toEqual({ email: 'shop@example.com', code: '481902' });
  expect(await device.secureStorage.getItem('token')).toBe('new-token');
});

test('an incomplete address is refused without a request', async () => {
  const { server } = await openSignIn();

  await submitEmail('shop@example');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
  expect(server.requests).toEqual([]);
});

test.each([
  [429, 'rate_limited', /too many codes/],
  [503, 'mail_unavailable', /couldn't send the e-mail/],
])('a %i explains why no code was sent and keeps the address', async (status, code, expectedText) => {
  const { server } = await openSignIn();
  server.on('POST /auth/code', new ErrorResponse(status, code));

  await submitEmail();

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('shop@example.com');
});

test('an earlier code can be entered after a 429', async () => {
  const { server } = await openSignIn();
  server.on('POST /auth/code', new ErrorResponse(429, 'rate_limited'));
  await submitEmail();

  await fireEvent.press(await screen.findByRole('button', { name: 'I already have a code' }));

  expect(await screen.findByLabelText('Code')).toBeVisible();
});

test.each([
  ['invalid_code', /isn't right/],
  ['code_expired', /has expired/],
  ['too_many_attempts', /Too many wrong tries/],
])('a 401 %s is explained', async (code, expectedText) => {
  const { server } = await openCodeScreen();
  server.on('POST /auth/verify', new ErrorResponse(401, code));

  await enterCode('481902');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a code entered without a connection is kept for another try', async () => {
  const { setOnline } = await openCodeScreen();
  await setOnline(false);
  await enterCode('481902');
  await screen.findByText(/couldn't reach Awning/);

  await setOnline(true);
  await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('tab', { name: /^Workspaces/ })).toBeVisible();
});

test('a new code can be requested after the countdown, which then starts again', async () => {
  const { server } = await openCodeScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  advanceClock(30_000);
  await fireEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/Send a new code in 0:/)).toBeVisible();
  expect(server.listRequests('POST /auth/code')).toHaveLength(2);
});

test('a restart returns to the code screen without a new request', async () => {
  const { device, unmount } = await openCodeScreen();
  await unmount();

  const { server } = await openSignIn(device);

  expect(await screen.findByText('shop@example.com')).toBeVisible();
  expect(server.requests).toEqual([]);
});

test('a restart after the code has expired asks for the address', async () => {
  const { device, unmount } = await openCodeScreen();
  await unmount();
  advanceClock(10 * 60_000);

  const { getRoute } = await openSignIn(device);

  expect(getRoute().name).toBe('SignIn');
});

test('a restart after going back asks for the address', async () => {
  const { device, unmount } = await openCodeScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await unmount();

  const { getRoute } = await openSignIn(device);

  expect(getRoute().name).toBe('SignIn');
});

test('an ended session is explained', async () => {
  await renderApp({ server: new FakeServer().on('GET /me', new ErrorResponse(401, 'unauthenticated')) });

  expect(await screen.findByText(/You've been signed out/)).toBeVisible();
});
