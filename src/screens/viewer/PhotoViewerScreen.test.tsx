import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Role } from '@/types/api';

import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';
import { createSyncedLister } from '../../../test/native/syncedRecords';

// A 4:3 photo covers x 0 to 400 and y 200 to 500 of this frame.
const FRAME = { x: 0, y: 100, width: 400, height: 500 };
const FIRST_MARKER = { x: 200, y: 326 };
const FREE_SPOT = { x: 100, y: 425 };

/** A photo with one pin at its centre. */
function seedPhoto(role: Role = 'owner') {
  const fixture = createFixture({ role });
  return { ...fixture, ...fixture.seed.createPinWithAncestors() };
}

async function openViewer(seeded = seedPhoto()) {
  const app = await renderApp(seeded);
  await app.navigate('PhotoViewer', { photoId: seeded.photo.id });
  fireEvent(await screen.findByTestId('photo-frame'), 'layout', { nativeEvent: { layout: FRAME } });
  return { ...seeded, ...app, listSynced: createSyncedLister(app) };
}

/** The first event begins the gesture, and the last one ends it. */
function performGesture(testId: string, events: object[]) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

const tapAt = (point: object) => performGesture('photo-tap', [point, point]);

async function placePin() {
  await tapAt(FREE_SPOT);
  await screen.findByLabelText('What needs fixing?');
}

describe('placing a pin', () => {
  it('stores the tapped position as fractions of the photo', async () => {
    const { listSynced } = await openViewer();

    await placePin();

    expect((await listSynced('pins'))[1]).toMatchObject({ number: 2, x: 0.25, y: 0.75 });
  });

  it('allows for the zoom', async () => {
    const { listSynced } = await openViewer();
    const focus = { focalX: 200, focalY: 350 };
    await performGesture(
      'photo-pinch',
      [1, 1, 2, 2].map((scale) => ({ ...focus, scale })),
    );

    await placePin();

    expect((await listSynced('pins'))[1]).toMatchObject({ x: 0.375, y: 0.625 });
  });

  it('ignores a tap in the letterbox', async () => {
    const { listSynced } = await openViewer();

    await tapAt({ x: 200, y: 150 });

    expect(await listSynced('pins')).toHaveLength(1);
  });

  it('ignores a tap in View mode', async () => {
    const { listSynced } = await openViewer();
    await press('View', 'tab');

    await tapAt(FREE_SPOT);

    expect(await listSynced('pins')).toHaveLength(1);
  });

  it('opens an existing pin instead of adding one on top of it', async () => {
    await openViewer();

    await tapAt(FIRST_MARKER);

    expect(await screen.findByText('Pin 1 · S-1')).toBeOnTheScreen();
  });

  it('removes an accidental pin with Undo', async () => {
    const { listSynced } = await openViewer();
    await placePin();

    await press('Undo pin');

    expect(await listSynced('pins')).toHaveLength(1);
  });

  it('still offers Undo after the sheet of a blank pin is dismissed', async () => {
    const { listSynced } = await openViewer();
    await placePin();
    await act(async () => fireEvent.press(screen.getByTestId('overlay-backdrop')));

    await press('Undo');

    expect(await listSynced('pins')).toHaveLength(1);
  });

  it('asks before Undo discards typed text', async () => {
    await openViewer();
    await placePin();
    await fillIn('Note', 'Behind the radiator');

    await press('Undo pin');
    await press('Keep editing');

    expect(await screen.findByDisplayValue('Behind the radiator')).toBeOnTheScreen();
  });

  it('saves typed text when the sheet is dismissed', async () => {
    const { listSynced } = await openViewer();
    await placePin();
    await fillIn('Note', 'Behind the radiator');

    await act(async () => fireEvent.press(screen.getByTestId('overlay-backdrop')));

    expect(await listSynced('pinNotes')).toMatchObject([{ text: 'Behind the radiator' }]);
  });

  it("brings a suggested title's trade and the previous snag's room", async () => {
    const seeded = seedPhoto();
    const task = { title: 'Loose handle', trade: 'Joiner', room: 'Hall' };
    seeded.seed.update('pinTask', seeded.pin.id, task);
    const { listSynced } = await openViewer(seeded);
    await placePin();

    await press('Loose handle · Joiner');
    await press('Save');

    expect(await listSynced('pinTasks')).toMatchObject([task, task]);
  });

  it('keeps the sheet open with its text when the title is too long', async () => {
    await openViewer();
    await placePin();
    await fillIn('What needs fixing?', '🔧'.repeat(121));

    await press('Save');

    expect(screen.getByText('Too long by 1 character.')).toBeOnTheScreen();
  });
});

it('moves a pin by the distance of a long-press drag', async () => {
  const { listSynced } = await openViewer();
  const start = { ...FIRST_MARKER, translationX: 0, translationY: 0 };
  const end = { translationX: 100, translationY: -75 };

  await performGesture('pin-drag', [start, start, end, end]);

  expect(await listSynced('pins')).toMatchObject([{ x: 0.75, y: 0.25 }]);
});

describe('drawing', () => {
  const LINE = [100, 150, 200, 300, 300].map((x) => ({ x, y: 350 }));

  it('stores a simplified stroke with the chosen pen', async () => {
    const { listSynced } = await openViewer();
    await press('Draw', 'tab');
    await press('Blue', 'radio');
    await press('Thick', 'radio');

    await performGesture('photo-draw', LINE);

    const points = [0.25, 0.75].map((x) => [x, 0.5]);
    expect(await listSynced('strokes')).toMatchObject([{ colour: '#0A84FF', width: 14, points }]);
  });

  it('stores nothing for two fingers that land together', async () => {
    const { listSynced } = await openViewer();
    await press('Draw', 'tab');

    await performGesture(
      'photo-draw',
      LINE.map((point) => ({ ...point, numberOfPointers: 2 })),
    );

    expect(await listSynced('strokes')).toEqual([]);
  });

  it("clears the user's strokes and keeps a colleague's", async () => {
    const seeded = seedPhoto('member');
    const { id } = seeded.seed.createStroke(seeded.photo.id);
    const { listSynced } = await openViewer(seeded);
    await press('Draw', 'tab');
    await performGesture('photo-draw', LINE);

    await press('Clear my strokes');
    await press('Clear');

    expect(await listSynced('strokes')).toMatchObject([{ id }]);
  });
});

it('shows the next photo after the current one is deleted', async () => {
  const seeded = seedPhoto();
  seeded.seed.createPhoto(seeded.gallery.id);
  await openViewer(seeded);

  await press('Photo options');
  await press('Delete photo');
  await waitFor(() => expect(screen.getByText('Delete this photo?')).toBeOnTheScreen());
  await press('Delete photo');

  expect(await screen.findByText(/^1 of 1/)).toBeOnTheScreen();
});

it('lets a viewer place nothing', async () => {
  const { listSynced } = await openViewer(seedPhoto('viewer'));

  await tapAt(FREE_SPOT);

  expect(screen.queryByRole('tab', { name: /Pin|Draw/ })).toBeNull();
  expect(screen.queryByLabelText('What needs fixing?')).toBeNull();
  expect(await listSynced('pins')).toHaveLength(1);
});
