import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

const VIEWPORT = { width: 390, height: 700 };

/** Gives the screen's FlatList the layout that a phone would report, and scrolls it to `offset`. */
export function scrollList({ rowHeight, rowCount, offset }) {
  const list = screen.UNSAFE_getByType(FlatList);
  const [scrollView] = list.findAllByType('RCTScrollView');
  const contentSize = { width: VIEWPORT.width, height: rowHeight * rowCount };

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...VIEWPORT } } });
  fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
  const cells = list.findAll(({ type, props }) => type === 'View' && props.onFocusCapture);
  cells.forEach((cell, index) => {
    const layout = { x: 0, y: index * rowHeight, width: VIEWPORT.width, height: rowHeight };
    fireEvent(cell, 'layout', { nativeEvent: { layout } });
  });
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize,
    layoutMeasurement: VIEWPORT,
  };
  fireEvent.scroll(scrollView, { nativeEvent });
}
