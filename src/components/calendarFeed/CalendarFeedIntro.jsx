import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import EmptyState from '../ui/states/EmptyState';
import ListCard from '../ui/lists/ListCard';

const BENEFIT_ICONS = { content: Users, updates: RefreshCw, privacy: LockKeyhole };

/** Explains the feed while it is off. */
export default function CalendarFeedIntro() {
  const { t } = useTranslation('notifications');
  const rows = Object.entries(BENEFIT_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`feed.benefits.${name}.title`),
    subtitle: t(`feed.benefits.${name}.hint`),
  }));

  return (
    <>
      <EmptyState category="hiking" title={t('feed.introTitle')} message={t('feed.introMessage')} />
      <ListCard rows={rows} />
    </>
  );
}
