import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import Sheet from '../../src/components/sheets/Sheet';
import Button from '../../src/components/ui/controls/Button';
import { useSheetStore } from '../../src/stores/sheetStore';
import { renderScreen } from '../support';

const onClose = jest.fn();

function ScreenWithSheet({ navigation }) {
  return (
    <Sheet isOpen title="Refund" onClose={onClose}>
      <Button label="Open another screen" onPress={() => navigation.push('Previous')} />
    </Sheet>
  );
}

test('closes when another screen opens', async () => {
  await renderScreen(ScreenWithSheet);

  fireEvent.press(screen.getByText('Open another screen'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('scrolls the focused field above the keyboard', async () => {
  const input = {};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  await renderScreen(ScreenWithSheet);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  const scrollToInput = ScrollView.prototype.scrollResponderScrollNativeHandleToKeyboard;
  expect(scrollToInput.mock.lastCall[0]).toBe(input);
});

test('is counted while it is open', async () => {
  await renderScreen(ScreenWithSheet);

  expect(useSheetStore.getState().openSheetCount).toBe(1);
});
