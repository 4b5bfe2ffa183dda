import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { UserFacingError } from '@/utils/describeError';

import { fillIn, press } from '../../../test/native/interactions';
import { Button } from './Button';
import { OverlayHost } from './OverlayHost';
import { TextPromptSheet } from './TextPromptSheet';
import { ToastHost } from './Toast';

function RenameScreen({ onSubmit }: { onSubmit: (text: string) => unknown }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Rename" onPress={() => setIsVisible(true)} />
      <TextPromptSheet
        isVisible={isVisible}
        title="Rename gallery"
        label="Name"
        submitLabel="Save"
        initialText="Flat 1"
        requiredMessage="Enter a name."
        maxLength={8}
        onSubmit={onSubmit}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

async function openForm(save: () => unknown = () => undefined) {
  const submittedTexts: string[] = [];
  render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <OverlayHost>
          <RenameScreen onSubmit={(text) => submittedTexts.push(text) && save()} />
        </OverlayHost>
      </NavigationContainer>
      <ToastHost />
    </GestureHandlerRootView>,
  );
  await press('Rename');
  return submittedTexts;
}

describe('a form sheet', () => {
  it('submits trimmed text and closes', async () => {
    const submittedTexts = await openForm();

    await fillIn('Name', '  Flat 2 ');
    await press('Save');

    expect(submittedTexts).toEqual(['Flat 2']);
    expect(screen.queryByText('Rename gallery')).toBeNull();
  });

  it('keeps a trailing space in the field while the user types', async () => {
    await openForm();

    await fillIn('Name', 'Flat ');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat ', { normalizer: String });
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['Flat 1000', 'Too long by 1 character.'],
  ])('refuses %p with a message beside the field', async (text, expectedMessage) => {
    const submittedTexts = await openForm();

    await fillIn('Name', text);
    await press('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(submittedTexts).toEqual([]);
  });

  it('submits once for two quick taps', async () => {
    const submittedTexts = await openForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(submittedTexts).toEqual(['Flat 1']);
  });

  it('shows a failed save and keeps the text', async () => {
    await openForm(() => Promise.reject(new UserFacingError('No space left.')));

    await fillIn('Name', 'Flat 2');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('No space left.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat 2');
  });

  it('shows a save that fails after the sheet was closed', async () => {
    let rejectSave: (error: Error) => void = () => undefined;
    await openForm(() => new Promise((_resolve, reject) => (rejectSave = reject)));
    await press('Save');
    await press('Close');

    await act(async () => rejectSave(new UserFacingError('No signal.')));

    expect(screen.getByText('No signal.')).toBeOnTheScreen();
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await openForm();
    await fillIn('Name', 'Flat 2');

    await press('Close');
    await press('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Flat 2');
  });

  it('reopens with its initial text after a discard', async () => {
    await openForm();
    await fillIn('Name', 'Flat 2');

    await press('Close');
    await press('Discard');
    await press('Rename');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Flat 1');
  });

  it('closes only the top overlay on Android Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openForm();
    await fillIn('Name', 'Flat 2');
    await press('Close');
    await screen.findByText('Discard what you typed?');

    // Android calls the newest listener first.
    const newestListener = addListener.mock.lastCall?.[1];
    await act(async () => void newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.queryByText('Discard what you typed?')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat 2');
  });

  it('hides the screen behind it from screen readers', async () => {
    await openForm();

    expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
  });
});
