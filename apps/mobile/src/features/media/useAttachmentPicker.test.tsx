import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPhoto } from '../../../test/builders';
import { createFakeDevice } from '../../../test/fakes/device';
import { renderScreen } from '../../../test/renderScreen';
import { Button } from '../../ui/Button';
import { useAttachmentPicker } from './useAttachmentPicker';

const HEIC_PHOTO = { uri: 'file:///library/IMG_1.HEIC', fileName: 'IMG_1.HEIC', mime: 'image/heic' };
const VIDEO = { uri: 'file:///library/clip.mov', fileName: 'clip.mov', mime: 'video/quicktime' };
const PDF = { uri: 'file:///documents/plan.pdf', fileName: 'Витрина 春 50%.pdf', mime: 'application/pdf' };

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function openMenu(options = {}, device = createFakeDevice()) {
  const onPicked = jest.fn();
  function Picker() {
    return <Button label="Attach" onPress={useAttachmentPicker({ accepts: 'any', onPicked, ...options }).openMenu} />;
  }
  await renderScreen(Picker, { device });
  await press('Attach');
  async function waitForPicked() {
    await waitFor(() => expect(onPicked).toHaveBeenCalled());
    return onPicked.mock.calls[0][0];
  }
  return { device, onPicked, waitForPicked };
}

describe('library and files', () => {
  test('several library items arrive in order, with HEIC as JPEG', async () => {
    const { device, waitForPicked } = await openMenu();
    device.picker.pickFromLibrary.mockResolvedValue([HEIC_PHOTO, VIDEO]);

    await press('Photo library');

    expect(await waitForPicked()).toMatchObject([
      { kind: 'image', fileName: 'IMG_1.jpg', mime: 'image/jpeg' },
      { kind: 'video', durationSec: 12, width: 300, height: 400, posterId: expect.any(String) },
    ]);
  });

  test.each(['Photo library', 'File'])('a photo from %s is stored re-encoded, without its GPS tags', async (label) => {
    const { device, waitForPicked } = await openMenu();
    device.picker.pickFromLibrary.mockResolvedValue([HEIC_PHOTO]);
    device.picker.pickDocuments.mockResolvedValue([HEIC_PHOTO]);
    const encodedContent = Uint8Array.of(1, 2, 3);
    device.files.sources.set(`${HEIC_PHOTO.uri}.encoded`, encodedContent);

    await press(label);

    const [photo] = await waitForPicked();
    expect(device.files.files.get(photo.id)).toBe(encodedContent);
  });

  test.each([
    ['Photo library', { kind: 'image', fileName: 'IMG_2.jpg' }],
    ['File', { kind: 'file', fileName: 'IMG_2.DNG' }],
  ])('a RAW photo from %s becomes %o', async (label, expectedAttachment) => {
    const rawPhoto = { uri: 'file:///library/IMG_2.DNG', fileName: 'IMG_2.DNG', mime: 'image/x-adobe-dng' };
    const { device, waitForPicked } = await openMenu();
    device.picker.pickFromLibrary.mockResolvedValue([rawPhoto]);
    device.picker.pickDocuments.mockResolvedValue([rawPhoto]);

    await press(label);

    expect(await waitForPicked()).toMatchObject([expectedAttachment]);
  });

  test('a file of exactly 100 MiB is accepted under its own name', async () => {
    const { device, waitForPicked } = await openMenu();
    device.picker.pickDocuments.mockResolvedValue([{ ...PDF, bytes: 100 * 1024 * 1024 }]);

    await press('File');

    expect(await waitForPicked()).toMatchObject([{ kind: 'file', fileName: PDF.fileName }]);
  });

  test('a file one byte over the limit is refused with the reason', async () => {
    const { device, onPicked } = await openMenu();
    device.picker.pickDocuments.mockResolvedValue([{ ...PDF, bytes: 100 * 1024 * 1024 + 1 }]);

    await press('File');

    expect(await screen.findByText(/Files can be up to 100 MB/)).toBeOnTheScreen();
    expect(onPicked).not.toHaveBeenCalled();
  });

  test("the picker's copy of a refused file is deleted", async () => {
    const { device } = await openMenu();
    device.picker.pickDocuments.mockResolvedValue([{ ...PDF, bytes: 0 }]);

    await press('File');

    await waitFor(() => expect(device.files.deleteTemporaryFile).toHaveBeenCalledWith(PDF.uri));
  });

  test('an empty file is refused when the picker reports no size', async () => {
    const { device } = await openMenu();
    device.picker.pickDocuments.mockResolvedValue([PDF]);
    device.files.sources.set(PDF.uri, new Uint8Array());

    await press('File');

    expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
    expect(device.files.files.size).toBe(0);
  });

  test('a video over 60 seconds is refused and the other items are kept', async () => {
    const { device, waitForPicked } = await openMenu();
    device.picker.pickFromLibrary.mockResolvedValue([VIDEO, HEIC_PHOTO]);
    device.mediaProcessor.inspectVideo.mockResolvedValue({ durationSec: 75 });

    await press('Photo library');

    expect(await screen.findByText(/up to 60 seconds, and this one is 1:15/)).toBeOnTheScreen();
    expect(await waitForPicked()).toMatchObject([{ kind: 'image' }]);
  });

  test('files beyond maxCount are refused', async () => {
    const { device, waitForPicked } = await openMenu({ maxCount: 2 });
    device.picker.pickDocuments.mockResolvedValue([PDF, PDF, PDF]);

    await press('File');

    expect(await screen.findByText("1 item wasn't added")).toBeOnTheScreen();
    expect(await waitForPicked()).toHaveLength(2);
  });
});

describe('camera', () => {
  async function startVideo() {
    await press('Camera');
    await fireEvent.press(await screen.findByRole('tab', { name: 'Video' }));
    await press('Start recording');
  }

  test('a retaken photo is deleted and only the accepted one arrives', async () => {
    const { device, waitForPicked } = await openMenu();

    for (const name of ['Camera', 'Take photo', 'Retake', 'Take photo', 'Use photo']) await press(name);

    const [photo] = await waitForPicked();
    expect([...device.files.files.keys()]).toEqual([photo.id]);
  });

  test('flash and facing stay as set after a retake', async () => {
    await openMenu();

    for (const name of ['Camera', 'Turn flash on', 'Flip camera', 'Take photo', 'Retake']) await press(name);

    expect(screen.getByTestId('camera-preview').props).toMatchObject({ isFlashOn: true, facing: 'front' });
  });

  test('a video is limited to 60 seconds', async () => {
    const { device } = await openMenu();

    await startVideo();

    expect(device.camera.handle.recordVideo).toHaveBeenCalledWith(60);
  });

  test('leaving the app keeps the video recorded so far', async () => {
    const { device, waitForPicked } = await openMenu();
    await startVideo();

    await act(async () => device.lifecycle.emit(false));
    await press('Use video');

    expect(await waitForPicked()).toMatchObject([{ kind: 'video' }]);
  });

  test('a video is silent when the microphone is refused', async () => {
    const device = createFakeDevice();
    device.mediaPermissions.statuses.microphone = 'refused';
    await openMenu({}, device);

    await startVideo();

    expect(screen.getByTestId('camera-preview').props.isMuted).toBe(true);
  });

  test('the reference photo can be hidden', async () => {
    await openMenu({ referenceImage: buildPhoto() });
    await press('Camera');
    await screen.findByLabelText('Reference photo');

    await press('Hide reference photo');

    expect(screen.queryByLabelText('Reference photo')).toBeNull();
  });

  test('a camera that fails to start can be tried again', async () => {
    await openMenu();
    await press('Camera');

    await fireEvent(await screen.findByTestId('camera-preview'), 'error');
    await press('Try again');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('a refused camera is disabled with a link to settings', async () => {
    const device = createFakeDevice();
    device.mediaPermissions.statuses.camera = 'refused';
    await openMenu({}, device);

    expect(screen.getByRole('button', { name: /^Camera/ })).toBeDisabled();
    await press(/^Open settings/);
    expect(device.mediaPermissions.openSettings).toHaveBeenCalled();
  });

  test('the permission is requested only when the camera is chosen', async () => {
    const device = createFakeDevice();
    device.mediaPermissions.statuses.camera = 'askable';
    await openMenu({}, device);
    expect(device.mediaPermissions.request).not.toHaveBeenCalled();

    await press('Camera');

    await screen.findByRole('button', { name: 'Take photo' });
    expect(device.mediaPermissions.request.mock.calls).toEqual([['camera']]);
  });
});
