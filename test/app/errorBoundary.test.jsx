import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import ErrorBoundary from '../../src/components/ui/states/ErrorBoundary';
import { renderScreen } from '../support';

function Content({ shouldThrow }) {
  if (shouldThrow) {
    throw new Error('shouldThrow is true');
  }
  return <Text>Home</Text>;
}

function ThrowingScreen() {
  const [shouldThrow, setShouldThrow] = useState(true);
  return (
    <ErrorBoundary onReset={() => setShouldThrow(false)}>
      <Content shouldThrow={shouldThrow} />
    </ErrorBoundary>
  );
}

test('renders its children again after a reset', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderScreen(ThrowingScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
