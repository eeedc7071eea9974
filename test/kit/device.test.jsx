import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';

import Banner from '../../src/components/Banner';
import Button from '../../src/components/Button';
import Sheet from '../../src/components/Sheet';
import SheetProvider from '../../src/components/SheetProvider';
import SwitchRow from '../../src/components/SwitchRow';
import Text from '../../src/components/Text';
import TextField from '../../src/components/TextField';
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

test('fails a screen that renders a string outside Text', async () => {
  const StrayText = () => <View>{0}</View>;

  await expect(renderScreen(StrayText)).rejects.toThrow('must be rendered within a <Text>');
});

describe('Sheet', () => {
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
});

describe('screen readers', () => {
  test('cannot reach the screens under a sheet', async () => {
    await renderScreen(() => (
      <SheetProvider>
        <Text>Booking</Text>
        <Sheet isOpen title="Refund" onClose={onClose} />
      </SheetProvider>
    ));

    expect(screen.getByText('Booking', { includeHiddenElements: true })).not.toBeVisible();
  });

  test("get a switch's label through the native prop", async () => {
    await renderScreen(() => <SwitchRow label="All day" value />);

    expect(screen.getByLabelText('All day')).toHaveProp('accessibilityLabel', 'All day');
  });

  test.each([
    ['a field', () => <TextField label="Name" error="Enter a name." />],
    ['a banner', () => <Banner tone="error" message="Enter a name." />],
  ])('are told the error of %s on iOS, which has no live regions', async (name, ErrorScreen) => {
    await renderScreen(ErrorScreen);

    const expectedCalls = Platform.select({ ios: [['Enter a name.']], android: [] });
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
  });

  test('get a live region on Text through the native prop', async () => {
    await renderScreen(() => <Text aria-live="polite">June</Text>);

    expect(screen.getByText('June')).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});
