import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import ErrorBoundary from '../../src/components/account/ErrorBoundary';
import { renderScreen } from '../support';

function Content({ isBroken }) {
  if (isBroken) {
    throw new Error('isBroken is true');
  }
  return <Text>Home</Text>;
}

function BrokenScreen() {
  const [isBroken, setIsBroken] = useState(true);
  return (
    <ErrorBoundary onReset={() => setIsBroken(false)}>
      <Content isBroken={isBroken} />
    </ErrorBoundary>
  );
}

test('offers a way back after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderScreen(BrokenScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
