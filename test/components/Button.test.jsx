import { screen } from '@testing-library/react-native';

import Button from '../../src/components/ui/controls/Button';
import { renderScreen } from '../support';

test('is disabled offline with requiresNetwork', async () => {
  await renderScreen(() => <Button label="Save" requiresNetwork />, { isOnline: false });
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('is disabled while isLoading', async () => {
  await renderScreen(() => <Button label="Save" isLoading />);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
