import CalendarScreen from '../../src/screens/guide/schedule/CalendarScreen';
import SlotBookingsScreen from '../../src/screens/guide/schedule/SlotBookingsScreen';
import { createPage, GUIDE_USER, renderScreen } from '../support';
import { createCalendarStub } from './fixtures';
import { PACKAGE } from '../catalog/fixtures';

export function renderCalendar(slots, api) {
  return renderScreen(CalendarScreen, {
    user: GUIDE_USER,
    api: {
      'GET /me/calendar/agenda': createCalendarStub(slots),
      'GET /me/packages': createPage([PACKAGE]),
      ...api,
    },
  });
}

export function renderSlot(slot, api) {
  return renderScreen(SlotBookingsScreen, {
    user: GUIDE_USER,
    params: { slotId: slot.id },
    api: { 'GET /slots/slot-1': slot, ...api },
  });
}
