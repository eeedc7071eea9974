import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import Banner from '../../src/components/ui/Banner';
import Sheet from '../../src/components/sheets/Sheet';
import SheetProvider from '../../src/components/sheets/SheetProvider';
import SwitchRow from '../../src/components/forms/SwitchRow';
import Text from '../../src/components/ui/Text';
import TextField from '../../src/components/forms/TextField';
import { renderScreen } from '../support';

describe('screen readers', () => {
  test('cannot reach the screens under a sheet', async () => {
    await renderScreen(() => (
      <SheetProvider>
        <Text>Booking</Text>
        <Sheet isOpen title="Refund" onClose={jest.fn()} />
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
