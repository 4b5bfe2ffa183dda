import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { Coordinates } from '@/device/captureTypes';

import { press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';
import { createSyncedLister } from '../../../test/native/syncedRecords';

async function openCapture(fixture = createFixture()) {
  const gallery = fixture.seed.createGallery(fixture.seed.createProject().id);
  const app = await renderApp(fixture);
  await app.navigate('Capture', { galleryId: gallery.id });
  return { ...app, listSynced: createSyncedLister(app) };
}

async function takeFirstPhoto() {
  await press('Take photo');
  await screen.findByText('1 saved on this phone');
}

it('saves a photo for every press of a burst', async () => {
  await openCapture();
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(shutter)));

  expect(await screen.findByText('3 saved on this phone')).toBeOnTheScreen();
});

it('saves the pending shots before Android Back leaves', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { navigation, listSynced } = await openCapture();
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  // A synchronous `act` renders the result of Back before the sensor has answered.
  act(() => {
    [1, 2].forEach(() => fireEvent.press(shutter));
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
  });
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Projects'));

  expect(await listSynced('photos')).toHaveLength(2);
});

it('adds the location to a shot', async () => {
  const fixture = createFixture();
  fixture.device.capture.coordinates = { lat: 53.4, lng: -2.2 };
  const { listSynced } = await openCapture(fixture);

  await takeFirstPhoto();

  expect(await listSynced('photos')).toMatchObject([{ lat: 53.4, lng: -2.2 }]);
});

it('saves a shot before the first location fix, and adds the fix later', async () => {
  const fixture = createFixture();
  let reportFix: (coordinates: Coordinates) => void;
  fixture.device.location.watch = (listener) => {
    reportFix = listener;
    return () => undefined;
  };
  const { listSynced } = await openCapture(fixture);
  await takeFirstPhoto();

  await act(async () => reportFix({ lat: 53.4, lng: -2.2 }));

  expect(await listSynced('photos')).toMatchObject([{ lat: 53.4, lng: -2.2 }]);
});

it('turns the torch off when the camera flips', async () => {
  const { device } = await openCapture();
  await press('Turn torch on');
  expect(device.capture.preview).toEqual({ facing: 'back', isTorchOn: true });

  await press('Flip camera');

  expect(device.capture.preview).toEqual({ facing: 'front', isTorchOn: false });
});

it('opens a shot in pin mode and releases the camera in "Pin each shot"', async () => {
  const { device } = await openCapture();
  await press('Pin each shot', 'tab');

  await press('Take photo');

  expect(await screen.findByRole('tab', { name: 'Pin', selected: true })).toBeOnTheScreen();
  expect(device.capture.preview).toBeNull();
});

it('explains a denied permission and opens Settings', async () => {
  const fixture = createFixture();
  fixture.device.capture.cameraPermission = 'denied';
  const { device } = await openCapture(fixture);

  await press('Open Settings');

  expect(screen.getByText('Snaglens needs the camera')).toBeOnTheScreen();
  expect(device.output.isSettingsOpen).toBe(true);
});

it('starts the camera on return from Settings with the permission granted', async () => {
  const fixture = createFixture();
  fixture.device.capture.cameraPermission = 'denied';
  const { device } = await openCapture(fixture);
  await screen.findByText('Snaglens needs the camera');

  device.capture.cameraPermission = 'granted';
  await act(async () => device.setForeground(true));

  await waitFor(() => expect(device.capture.preview).not.toBeNull());
});

it('does not count a shot that full storage refused', async () => {
  const { device } = await openCapture();
  device.disk.isFull = true;

  await press('Take photo');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.queryByText(/saved on this phone/)).toBeNull();
});
