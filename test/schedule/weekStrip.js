import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import WeekStrip from '../../src/components/calendar/WeekStrip';

// WeekCalendar starts with this many weeks before the selected one.
const INITIAL_WEEK_INDEX = 50;

function getWeekScrollView() {
  return screen.UNSAFE_getByType(WeekStrip.type).findByType('RCTScrollView');
}

function scrollToWeek(weekOffset) {
  const x = (INITIAL_WEEK_INDEX + weekOffset) * Dimensions.get('window').width;
  const nativeEvent = { contentOffset: { x, y: 0 } };
  fireEvent.scroll(getWeekScrollView(), { nativeEvent });
}

/** The strip renders its days once it has a size and a scroll offset. */
export async function layOutWeekStrip() {
  const layout = { width: Dimensions.get('window').width, height: 72 };
  fireEvent(getWeekScrollView(), 'layout', { nativeEvent: { layout } });
  scrollToWeek(0);
  await screen.findByRole('radio', { checked: true });
}

/** Drags the strip to the week `weekOffset` weeks from the initial one. */
export function swipeToWeek(weekOffset) {
  fireEvent(getWeekScrollView(), 'scrollBeginDrag');
  scrollToWeek(weekOffset);
}
