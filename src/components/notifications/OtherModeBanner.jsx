import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { styles } from '../../styles/components/notifications/OtherModeBanner.styles';
import Banner from '../ui/Banner';

/** Points to the other mode's Inbox while it has new items. Props: `mode`, `count`, `onSwitch`. */
export default function OtherModeBanner({ mode, count, onSwitch }) {
  const { t } = useTranslation('notifications');
  if (count === 0) return null;

  return (
    <Banner
      icon={ArrowLeftRight}
      message={t(`inbox.${mode}.newItems`, { count })}
      actionLabel={t('inbox.switchMode')}
      onAction={onSwitch}
      style={styles.banner}
    />
  );
}
