import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import SlotPicker from '../../src/components/forms/dates/SlotPicker';
import { renderScreen } from '../support';

const SLOTS = [
  { id: 'slot-1', local_date: '2027-06-05', local_time: '09:00', seats_available: 0 },
  { id: 'slot-2', local_date: '2027-06-12', local_time: '09:00', seats_available: 1 },
  { id: 'slot-3', local_date: '2027-06-12', local_time: '13:00', seats_available: 4 },
];
const onSelect = jest.fn();

function renderSlotPicker(props) {
  return renderScreen(() => <SlotPicker slots={SLOTS} onSelect={onSelect} {...props} />);
}

test('opens on the first day with an available seat', async () => {
  await renderSlotPicker();
  expect(screen.getByRole('radio', { name: 'Saturday, June 12' })).toBeChecked();
});

test('disables a slot with fewer seats than partySize', async () => {
  await renderSlotPicker({ partySize: 2 });
  expect(screen.getByRole('radio', { name: '9:00 AM, 1 seat left' })).toBeDisabled();
});

test("gives a private trip's size instead of its seats left", async () => {
  await renderSlotPicker({ isPrivate: true });
  expect(screen.getByRole('radio', { name: '1:00 PM, Up to 4' })).toBeOnTheScreen();
});

test('selects the first slot with enough seats when the day changes', async () => {
  await renderSlotPicker({ partySize: 2, initialDate: '2027-06-05' });
  fireEvent.press(screen.getByRole('radio', { name: 'Saturday, June 12' }));
  expect(onSelect).toHaveBeenCalledWith(SLOTS[2], '2027-06-12');
});

test('clears the selection when the new day is full', async () => {
  await renderSlotPicker({ selectedSlotId: 'slot-2' });
  fireEvent.press(screen.getByRole('radio', { name: 'Saturday, June 5' }));
  expect(onSelect).toHaveBeenCalledWith(null, '2027-06-05');
});

test('stays on the day whose selected slot sells out', async () => {
  function SellingPicker() {
    const [isSoldOut, setIsSoldOut] = useState(false);
    const lateSlot = { ...SLOTS[0], id: 'slot-4', local_date: '2027-06-19' };
    const slots = [...SLOTS, { ...lateSlot, seats_available: isSoldOut ? 0 : 1 }];
    return (
      <>
        <SlotPicker slots={slots} selectedSlotId={isSoldOut ? null : 'slot-4'} />
        <Text onPress={() => setIsSoldOut(true)}>Sell out</Text>
      </>
    );
  }
  await renderScreen(SellingPicker);

  fireEvent.press(screen.getByText('Sell out'));

  expect(screen.getByRole('radio', { name: 'Saturday, June 19' })).toBeChecked();
});
