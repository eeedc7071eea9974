import { useRef, useState } from 'react';
import { LayoutAnimation } from 'react-native';

// More than the height of what collapses, so that the list's own resizing never reverses a change.
const COLLAPSE_DISTANCE = 240;

/** Collapses once a list has scrolled down, until it is back at its top or `expandHeader` runs. */
export function useCollapseOnScroll() {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const offset = useRef(0);
  const expandedOffset = useRef(0);

  function changeState(isNextCollapsed) {
    if (isNextCollapsed === isCollapsed) return;
    LayoutAnimation.easeInEaseOut();
    setIsCollapsed(isNextCollapsed);
  }

  function expandHeader() {
    expandedOffset.current = offset.current;
    changeState(false);
  }

  function handleScroll({ nativeEvent }) {
    offset.current = Math.max(nativeEvent.contentOffset.y, 0);
    expandedOffset.current = Math.min(expandedOffset.current, offset.current);
    if (offset.current === 0) changeState(false);
    if (offset.current > expandedOffset.current + COLLAPSE_DISTANCE) changeState(true);
  }

  return { isCollapsed, expandHeader, handleScroll };
}
