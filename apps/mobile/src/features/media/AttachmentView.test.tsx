import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPhoto } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { AttachmentView } from './AttachmentView';

const buildVoiceNote = () => buildPhoto({ kind: 'voice', fileName: 'note.m4a', durationSec: 20, waveform: [10, 100] });
const buildVideo = () => buildPhoto({ kind: 'video', fileName: 'clip.mp4', durationSec: 32 });
const buildFile = () =>
  buildPhoto({ kind: 'file', fileName: 'Витрина 春 50%.pdf', mime: 'application/pdf', bytes: 2_516_582 });

const press = async (name, index = 0) => fireEvent.press((await screen.findAllByRole('button', { name }))[index]);

function renderAttachments(...attachments) {
  return renderScreen(() =>
    attachments.map((attachment) => (
      <AttachmentView key={attachment.id} attachment={attachment} siblings={attachments} />
    )),
  );
}

const listPlayingStates = (device) => device.players.created.map((player) => player.isPlaying);

describe('voice note', () => {
  test('starting one note stops the other', async () => {
    const { device } = await renderAttachments(buildVoiceNote(), buildVoiceNote());
    await press('Play voice note');

    await press('Play voice note');

    await waitFor(() => expect(listPlayingStates(device)).toEqual([false, true]));
  });

  test('a tap on the waveform plays from that position', async () => {
    const { device } = await renderAttachments(buildVoiceNote());
    const waveform = screen.getByLabelText('Playback position');
    await fireEvent(waveform, 'layout', { nativeEvent: { layout: { width: 200 } } });

    for (const eventName of ['responderGrant', 'responderRelease']) {
      await fireEvent(waveform, eventName, { nativeEvent: { pageX: 250, locationX: 150 } });
    }

    expect(await screen.findByText('0:15')).toBeOnTheScreen();
    expect(device.players.created).toMatchObject([{ positionSec: 15, isPlaying: true }]);
  });

  test('a note that has ended releases its player', async () => {
    const { device } = await renderAttachments(buildVoiceNote());
    await press('Play voice note');

    await act(async () => device.players.created[0].emit('ended'));

    await waitFor(() => expect(device.players.created[0].release).toHaveBeenCalled());
  });

  test('a note that failed to load plays on the next press', async () => {
    const { device } = await renderAttachments(buildVoiceNote());
    device.downloads.downloadFile.mockRejectedValueOnce(new Error('offline'));
    await press('Play voice note');
    await screen.findByText(/Couldn't load/);

    await press('Play voice note');

    await waitFor(() => expect(listPlayingStates(device)).toEqual([true]));
  });

  test('leaving the screen stops the note', async () => {
    const { device, navigate } = await renderAttachments(buildVoiceNote());
    await press('Play voice note');

    await navigate('Home');

    expect(listPlayingStates(device)).toEqual([false]);
  });
});

describe('file', () => {
  test('shows its name, type and size', async () => {
    await renderAttachments(buildFile());

    expect(screen.getByText('Витрина 春 50%.pdf')).toBeOnTheScreen();
    expect(screen.getByText('PDF · 2.4 MB')).toBeOnTheScreen();
  });

  test('opens under its own name', async () => {
    const { device } = await renderAttachments(buildFile());

    await press(/^Open/);

    expect(device.downloads.openFile).toHaveBeenCalledWith('file:///downloads/Витрина 春 50%.pdf', 'application/pdf');
  });

  test('a canceled download opens nothing', async () => {
    const { device } = await renderAttachments(buildFile());
    device.downloads.downloadFile.mockImplementation(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await press(/^Open/);

    await press('Cancel download');

    await screen.findByText('PDF · 2.4 MB');
    expect(device.downloads.openFile).not.toHaveBeenCalled();
  });
});

describe('viewer', () => {
  const stepForward = () =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  test('opens at the pressed photo and leaves out files', async () => {
    await renderAttachments(buildPhoto(), buildFile(), buildPhoto());

    await press('Photo', 1);

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  test('streams the opened video with the token', async () => {
    const video = buildVideo();
    const { device } = await renderAttachments(video);

    await press('Video, 0:32');

    await screen.findByRole('button', { name: 'Pause video' });
    expect(device.players.created[0].source).toEqual({
      uri: `https://awning.test/attachments/${video.id}`,
      headers: { Authorization: 'Bearer test-token' },
    });
  });

  test('moving to the next item stops the video', async () => {
    const { device } = await renderAttachments(buildVideo(), buildVideo());
    await press('Video, 0:32');

    await stepForward();

    expect(listPlayingStates(device)).toEqual([false]);
  });

  test('shares the item on screen', async () => {
    const { device } = await renderAttachments(buildPhoto(), buildPhoto({ fileName: 'second.jpg' }));
    await press('Photo');
    await stepForward();

    await press('Share');

    expect(device.downloads.shareFile).toHaveBeenCalledWith('file:///downloads/second.jpg', 'image/jpeg');
  });

  test('confirms a save', async () => {
    await renderAttachments(buildPhoto());
    await press('Photo');

    await press('Save to photos');

    expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  });

  test('offers the settings when saving is refused', async () => {
    const { device } = await renderAttachments(buildPhoto());
    device.downloads.saveToLibrary.mockResolvedValue(false);
    await press('Photo');

    await press('Save to photos');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
