import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { createRef } from 'react';

import { createCacheFile, simulateFullDisk } from '../../../test/native/expoFileSystem';
import type { CameraHandle, Coordinates } from '../captureTypes';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { createCompressedCopy } from './imageCompressor';
import { location } from './location';
import { pickers } from './pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('./imageCompressor', () => ({ createCompressedCopy: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => () => null);

const { GRANTED, DENIED, UNDETERMINED } = ImagePicker.PermissionStatus;
const CANCELLED = { canceled: true, assets: null } as const;

function buildPermission(status: ImagePicker.PermissionStatus) {
  return { status, canAskAgain: true, granted: status === GRANTED, expires: 'never' as const };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('the camera', () => {
  function renderPreview() {
    const ref = createRef<CameraHandle>();
    render(
      <camera.Preview ref={ref} facing="back" isTorchOn onReady={jest.fn()} onError={jest.fn()} />,
    );
    return ref;
  }

  it('reports a granted prompt', async () => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(buildPermission(GRANTED));

    expect(await camera.requestPermission()).toBe('granted');
  });

  it('reports a refusal as denied although Android would prompt again', async () => {
    jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(buildPermission(DENIED));

    expect(await camera.getPermission()).toBe('denied');
  });

  it('lights the torch', () => {
    renderPreview();

    expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
  });

  it('returns the picture with its size', async () => {
    const picture = { uri: 'file:///shot.jpg', width: 3024, height: 4032 };
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue({ ...picture, format: 'jpg' });

    expect(await renderPreview().current?.takePicture()).toEqual(picture);
  });

  it('reports a shot that fails on a full disk as storageFull', async () => {
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockRejectedValue(new Error('Failed'));
    simulateFullDisk();

    await expect(renderPreview().current?.takePicture()).rejects.toMatchObject({
      code: 'storageFull',
    });
  });
});

describe('the pickers', () => {
  const allowCamera = (status: ImagePicker.PermissionStatus) =>
    jest
      .mocked(ImagePicker.requestCameraPermissionsAsync)
      .mockResolvedValue(buildPermission(status));

  it('returns each photo with its own EXIF location', async () => {
    const image = { uri: 'file:///a.heic', width: 4, height: 3 };
    const exif = { GPSLatitude: 51.5, GPSLongitude: 0.1, GPSLongitudeRef: 'W' };
    const assets = [{ ...image, exif }, image];
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    expect(await pickers.pickPhotos()).toEqual([
      { ...image, takenAt: null, coordinates: { lat: 51.5, lng: -0.1 } },
      { ...image, takenAt: null, coordinates: null },
    ]);
  });

  it('describes the JPEG that an attached HEIC photo is converted to', async () => {
    const size = { width: 4, height: 3 };
    const { uri } = createCacheFile('converted.jpg', '1234');
    const assets = [{ ...size, uri: 'file:///a.heic', mimeType: 'image/heic', fileSize: 9 }];
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    jest.mocked(createCompressedCopy).mockResolvedValue({ ...size, uri });

    const file = await pickers.pickImageFile();

    expect(file).toEqual({ uri, fileName: 'Photo.jpg', mimeType: 'image/jpeg', sizeBytes: 4 });
  });

  it('returns nothing when the user cancels', async () => {
    allowCamera(GRANTED);
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(CANCELLED);
    jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(CANCELLED);
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

    const results = [pickers.pickPhotos(), pickers.takePhoto(), pickers.pickDocument()];

    expect(await Promise.all(results)).toEqual([[], null, null]);
  });

  it('refuses a camera shot without permission', async () => {
    allowCamera(DENIED);

    await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('measures a document whose provider reports no size or type', async () => {
    const { uri } = createCacheFile('plan', '12345');
    const assets = [{ uri, name: 'plan.dwg', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await pickers.pickDocument()).toEqual({
      uri,
      fileName: 'plan.dwg',
      mimeType: 'application/octet-stream',
      sizeBytes: 5,
    });
  });
});

describe('the date picker', () => {
  it("reports the day in the phone's time zone", () => {
    const dates: string[] = [];
    render(
      <DatePicker value="2026-03-02" onChange={(date) => dates.push(date)} onCancel={jest.fn()} />,
    );

    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(2026, 2, 9, 23, 30),
    );

    expect(dates).toEqual(['2026-03-09']);
  });

  it('keeps its callbacks across renders, so that Android does not reopen the dialog', () => {
    const createPicker = () => (
      <DatePicker value="2026-03-02" onChange={jest.fn()} onCancel={jest.fn()} />
    );
    render(createPicker());
    const { onValueChange, onDismiss } = screen.UNSAFE_getByType(DateTimePicker).props;

    screen.rerender(createPicker());

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      onValueChange,
      onDismiss,
    });
  });
});

describe('the location', () => {
  const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

  /** The system grants any prompt, and reports one fix to each watcher. */
  function startWatching(status: ImagePicker.PermissionStatus) {
    const state = { fixes: [] as Coordinates[], watcherCount: 0 };
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(buildPermission(status));
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValue(buildPermission(GRANTED));
    jest.mocked(Location.watchPositionAsync).mockImplementation(async (_, callback) => {
      state.watcherCount += 1;
      callback({ coords: { latitude: 51.5, longitude: -0.1 } } as Location.LocationObject);
      return { remove: () => void (state.watcherCount -= 1) };
    });
    return { state, stop: location.watch((fix) => state.fixes.push(fix)) };
  }

  it('prompts the first time, then reports fixes', async () => {
    const { state } = startWatching(UNDETERMINED);

    await flushPromises();

    expect(state.fixes).toEqual([{ lat: 51.5, lng: -0.1 }]);
  });

  it('does not prompt again after a refusal', async () => {
    const { state } = startWatching(DENIED);

    await flushPromises();

    expect(state.fixes).toEqual([]);
  });

  it.each([
    ['while the prompt is open', async () => undefined],
    ['after the first fix', flushPromises],
  ])('leaves no watcher when stopped %s', async (_, waitUntilStop) => {
    const { state, stop } = startWatching(UNDETERMINED);
    await waitUntilStop();

    stop();
    await flushPromises();

    expect(state.watcherCount).toBe(0);
  });
});
