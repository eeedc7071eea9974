import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import CountBadge from '../ui/CountBadge';
import ListRow from '../ui/lists/ListRow';

/** Props: the `mode` to switch to, the `count` of its Inbox, and `onSwitch(mode)`. */
export default function ModeSwitchRow({ mode, count, onSwitch }) {
  const { t } = useTranslation('account');

  return (
    <ListRow
      hasChevron
      icon={ArrowLeftRight}
      tone="warning"
      title={t(`mode.${mode}.title`)}
      subtitle={count > 0 ? t('mode.newItems', { count }) : t(`mode.${mode}.hint`)}
      trailing={<CountBadge count={count} />}
      onPress={() => onSwitch(mode)}
    />
  );
}
