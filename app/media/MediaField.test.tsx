import { screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Linking } from 'react-native';
import { MAX_FILE_BYTES } from '@/domain/media/limits';
import { MediaPermissionError } from '@/services/files/FileServices';
import { pressButton } from '@/tests/support/formActions';
import { addFiles, takePhoto } from '@/tests/support/pages/media';
import { createLearnerServices, renderInSession } from '@/tests/support/renderInSession';
import { createTestServer } from '@/tests/support/testServer';
import { MediaField } from './MediaField';

jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const PHOTO = { name: 'photo.jpg' };
let services;

function EvidenceField({ ownerId = 'draft' }) {
  const [files, setFiles] = useState([]);
  return <MediaField purpose="evidence" ownerId={ownerId} files={files} onChange={setFiles} />;
}

beforeEach(async () => {
  services = createLearnerServices(await createTestServer());
  await renderInSession(<EvidenceField />, services);
});

function chooseFromLibrary(...files) {
  services.filePicker.nextFiles = files;
  return addFiles('Choose from library');
}

const countFiles = () => screen.queryAllByRole('button', { name: /^Remove/ }).length;

it('shows the size of the resized photos before they are sent', async () => {
  await takePhoto();
  await takePhoto();
  expect(screen.getByText('63 KB to upload')).toBeOnTheScreen();
});

it('removes a photo', async () => {
  await chooseFromLibrary(PHOTO, PHOTO);
  await pressButton('Remove photo 1');
  expect(countFiles()).toBe(1);
});

it('keeps its files when a pick is cancelled', async () => {
  await takePhoto();
  await chooseFromLibrary();
  expect(countFiles()).toBe(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('accepts a video of 120 seconds and exactly 50 MB', async () => {
  await chooseFromLibrary({ name: 'clip.mp4', durationMs: 120_040, sizeBytes: MAX_FILE_BYTES });
  expect(screen.getByRole('button', { name: 'Play video · 50 MB' })).toBeOnTheScreen();
});

it.each([
  [
    'a file over 50 MB',
    [{ name: 'clip.mp4', sizeBytes: MAX_FILE_BYTES + 1 }],
    /larger than 50 MB/,
    0,
  ],
  [
    'a video over 120 seconds',
    [{ name: 'clip.mp4', durationMs: 121_000 }],
    /longer than 120 seconds/,
    0,
  ],
  ['an 11th photo', Array(11).fill(PHOTO), /You can add up to 10/, 10],
  ['a video with a photo', [PHOTO, { name: 'clip.mp4' }], /or 1 video, not both/, 1],
])(
  'refuses %s by naming the limit and keeps the rest',
  async (_, files, message, expectedCount) => {
    await chooseFromLibrary(...files);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(countFiles()).toBe(expectedCount);
  },
);

it.each([
  ['camera', 'Take photo', 'Camera access is off'],
  ['microphone', 'Record video', 'Microphone access is off'],
  ['library', 'Choose from library', 'Photo access is off'],
])('explains a denied %s permission and opens the settings', async (permission, source, title) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
  services.filePicker.deniedPermission = permission;
  await pressButton(source);
  await screen.findByText(title);
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

it('explains a permission that the camera itself was denied', async () => {
  jest
    .spyOn(services.filePicker, 'takePhoto')
    .mockRejectedValue(new MediaPermissionError('library'));
  await pressButton('Take photo');
  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
});

describe('after the app was ended while the camera was open', () => {
  beforeEach(async () => {
    const openCamera = jest
      .spyOn(services.filePicker, 'takePhoto')
      .mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Take photo');
    await waitFor(() => expect(openCamera).toHaveBeenCalled());
    await screen.unmount();
    services.filePicker.pendingFiles = [PHOTO];
  });

  it('restores the photo, even after a second restart', async () => {
    const session = await renderInSession(null, services);
    await waitFor(() => expect(session.drafts.getValue()[0].draft.recoveredFiles).toHaveLength(1));
    await screen.unmount();
    await renderInSession(<EvidenceField />, services);
    await waitFor(() => expect(countFiles()).toBe(1));
  });

  it('tells the picker when the camera opened', async () => {
    const recoverPendingFiles = jest.spyOn(services.filePicker, 'recoverPendingFiles');
    await renderInSession(null, services);
    await waitFor(() => expect(recoverPendingFiles).toHaveBeenCalledWith(expect.any(Number)));
  });

  it('does not give the photo to another form', async () => {
    await renderInSession(<EvidenceField ownerId="other" />, services);
    await chooseFromLibrary();
    expect(countFiles()).toBe(0);
  });
});

describe('the video recorder', () => {
  const camera = { recordAsync: jest.fn(), stopRecording: jest.fn() };

  beforeEach(() => {
    camera.recordAsync.mockImplementation(() => {
      const { uri } = services.filePicker.createPickedFile({ name: 'recording.mp4' });
      return new Promise((resolve) =>
        camera.stopRecording.mockImplementation(() => resolve({ uri })),
      );
    });
    CameraView.mockImplementation(function FakeCameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => camera);
      useEffect(() => onCameraReady(), [onCameraReady]);
      return null;
    });
  });

  async function startRecording() {
    await pressButton('Record video');
    await pressButton('Start recording');
  }

  it.each(['Stop recording', 'Close'])('keeps the video after %s', async (buttonName) => {
    await startRecording();
    await pressButton(buttonName);
    expect(await screen.findByRole('button', { name: /Play video/ })).toBeOnTheScreen();
  });

  it('limits the duration and bitrate so that a video fits in 50 MB', async () => {
    await startRecording();
    const [{ videoBitrate }] = CameraView.mock.lastCall;
    const [{ maxDuration, maxFileSize }] = camera.recordAsync.mock.lastCall;
    expect(maxDuration).toBe(120);
    expect((videoBitrate * maxDuration) / 8).toBeLessThan(maxFileSize);
    expect(maxFileSize).toBeLessThan(MAX_FILE_BYTES);
  });

  it('keeps the screen on', async () => {
    useKeepAwake.mockClear();
    await startRecording();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('says when the camera fails', async () => {
    camera.recordAsync.mockRejectedValue(new Error('no space'));
    await startRecording();
    expect(await screen.findByText(/The camera couldn’t record/)).toBeOnTheScreen();
  });
});
