import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { press } from '../../../test/native/interactions';
import { ErrorBoundary } from './ErrorBoundary';

it('mounts the app again on Restart after a render error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  let isFailing = true;
  function FailingScreen() {
    if (isFailing) throw new Error('Render failure');
    return <Text>Projects</Text>;
  }
  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );
  isFailing = false;

  await press('Restart');

  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
