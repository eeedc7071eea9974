import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import Card from '../ui/Card';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import SectionHeader from '../ui/layout/SectionHeader';
import ListCard from '../ui/lists/ListCard';

const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/r?cid=';

/** A new feed `url` and the ways to subscribe. Props: `url`, `onCopy()`, `onOpenUrl(url)`. */
export default function CalendarFeedLink({ url, onCopy, onOpenUrl }) {
  const { t } = useTranslation('notifications');
  const webcalUrl = url.replace(/^https?:/, 'webcal:');
  const appleRow = {
    icon: CalendarPlus,
    title: t('feed.apple'),
    subtitle: t('feed.appleHint'),
    onPress: () => onOpenUrl(webcalUrl),
  };
  const googleRow = {
    icon: CalendarPlus,
    title: t('feed.google'),
    subtitle: t('feed.googleHint'),
    onPress: () => onOpenUrl(GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl)),
  };

  return (
    <>
      <SectionHeader title={t('feed.subscribeTitle')} />
      <ListCard rows={Platform.OS === 'android' ? [googleRow] : [appleRow, googleRow]} />
      <Card>
        <Text variant="label">{t('feed.linkLabel')}</Text>
        <Text variant="bodyStrong" selectable>
          {url}
        </Text>
        <Text variant="secondary">{t('feed.linkHint')}</Text>
        <Button isSmall icon={Copy} label={t('feed.copy')} onPress={onCopy} />
      </Card>
    </>
  );
}
