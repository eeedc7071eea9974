import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import {
  getPushedInboxSection,
  getUrgentInboxSection,
  INBOX_SECTIONS,
} from '../../lib/notifications/inbox';

/**
 * Returns the Inbox's `section` and `selectSection`. The route's param `section` names one, or is
 * 'pushed' after a tap on a push. Unless it names one, the counts choose, once they are current.
 */
export function useInboxSection(mode, countsQuery) {
  const navigation = useNavigation();
  const requestedSection = useRoute().params?.section;
  const { data: counts, isFetching } = countsQuery;
  const isSelected = INBOX_SECTIONS[mode].includes(requestedSection);
  const suggestedSection =
    requestedSection === 'pushed'
      ? getPushedInboxSection(counts)
      : getUrgentInboxSection(counts, mode);
  const section = isSelected ? requestedSection : suggestedSection;

  // Reading the last unread item must not change the section.
  useEffect(() => {
    if (!isSelected && !isFetching) navigation.setParams({ section });
  }, [navigation, isSelected, isFetching, section]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () =>
        navigation.setParams({ section: getUrgentInboxSection(counts, mode) }),
      ),
    [navigation, counts, mode],
  );

  return { section, selectSection: (value) => navigation.setParams({ section: value }) };
}
