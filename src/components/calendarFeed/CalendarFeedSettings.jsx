import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { formatInstant } from '../../lib/format/dates';
import Banner from '../ui/Banner';
import ListCard from '../ui/lists/ListCard';
import SectionHeader from '../ui/layout/SectionHeader';

/** The status of a `feed` that is on, then `children`, then its two actions. */
export default function CalendarFeedSettings({ feed, onReplace, onRevoke, children }) {
  const { t } = useTranslation('notifications');
  const status = feed.last_fetched_at
    ? t('feed.lastFetched', { time: formatInstant(feed.last_fetched_at) })
    : t('feed.neverFetched');
  const replaceRow = {
    icon: RefreshCw,
    tone: 'neutral',
    title: t('feed.replace.action'),
    subtitle: t('feed.replace.hint'),
    requiresNetwork: true,
    onPress: onReplace,
  };
  const revokeRow = {
    icon: Unlink,
    tone: 'danger',
    title: t('feed.revoke.action'),
    subtitle: t('feed.revoke.hint'),
    requiresNetwork: true,
    onPress: onRevoke,
  };

  return (
    <>
      <Banner tone="success" title={t('feed.enabled')} message={status} />
      {children}
      <SectionHeader title={t('feed.manageTitle')} />
      <ListCard rows={[replaceRow, revokeRow]} />
    </>
  );
}
