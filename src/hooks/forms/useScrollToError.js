import { useEffect, useEffectEvent, useRef } from 'react';

import { spacing } from '../../styles/theme';

/**
 * Scrolls to the topmost section with an error after a submit. react-hook-form reveals only text
 * inputs, by focusing them. Pass `scrollRef` to the scroll view, and `trackSection(...fieldNames)`
 * as the `onLayout` of each of its direct children that holds those fields.
 */
export function useScrollToError(form) {
  const scrollRef = useRef(null);
  const offsetsByFieldName = useRef(new Map());
  const { submitCount, errors } = form.formState;

  const scrollToFirstError = useEffectEvent(() => {
    const offsets = Object.keys(errors)
      .map((fieldName) => offsetsByFieldName.current.get(fieldName))
      .filter((offset) => offset !== undefined);
    if (offsets.length > 0) scrollRef.current?.scrollTo({ y: Math.min(...offsets) - spacing.lg });
  });
  useEffect(() => {
    if (submitCount > 0) scrollToFirstError();
  }, [submitCount]);

  function trackSection(...fieldNames) {
    return ({ nativeEvent }) =>
      fieldNames.forEach((name) => offsetsByFieldName.current.set(name, nativeEvent.layout.y));
  }

  return { scrollRef, trackSection };
}
