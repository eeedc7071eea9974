import { fireEvent, screen } from '@testing-library/react-native';

import DiscardSheet from '../../src/components/sheets/DiscardSheet';
import Button from '../../src/components/ui/controls/Button';
import { useDiscardGuard } from '../../src/hooks/forms/useDiscardGuard';
import { renderScreen } from '../support';

function DirtyFormScreen({ navigation }) {
  const { sheetProps, allowLeave } = useDiscardGuard(true);

  function saveForm() {
    allowLeave();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Back" onPress={() => navigation.goBack()} />
      <Button label="Save" onPress={saveForm} />
      <DiscardSheet {...sheetProps} />
    </>
  );
}

test('stays on the screen after Keep editing', async () => {
  const { hasGoneBack } = await renderScreen(DirtyFormScreen);
  fireEvent.press(screen.getByText('Back'));
  fireEvent.press(screen.getByText('Keep editing'));
  expect(hasGoneBack()).toBe(false);
});

test('leaves the screen after Discard changes', async () => {
  const { hasGoneBack } = await renderScreen(DirtyFormScreen);
  fireEvent.press(screen.getByText('Back'));
  fireEvent.press(screen.getByText('Discard changes'));
  expect(hasGoneBack()).toBe(true);
});

test('leaves without confirmation after allowLeave', async () => {
  const { hasGoneBack } = await renderScreen(DirtyFormScreen);
  fireEvent.press(screen.getByText('Save'));
  expect(hasGoneBack()).toBe(true);
});
