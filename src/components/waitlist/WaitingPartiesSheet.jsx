import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import Sheet from '../sheets/Sheet';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import ListCard from '../ui/lists/ListCard';

/** Shows the guide who waits for a slot. Props: `partySizes`, `onAddSeats`, and Sheet's. */
export default function WaitingPartiesSheet({ partySizes, onAddSeats, ...sheetProps }) {
  const { t } = useTranslation('waitlist');
  const rows = [...new Set(partySizes)].map((size) => ({
    icon: Users,
    title: t('guide.partiesOfSize', {
      size,
      count: partySizes.filter((other) => other === size).length,
    }),
  }));

  return (
    <Sheet title={t('guide.title', { count: partySizes.length })} {...sheetProps}>
      <ListCard rows={rows} />
      <Text variant="secondary">{t('guide.effect')}</Text>
      <Button requiresNetwork label={t('guide.addSeats')} onPress={onAddSeats} />
    </Sheet>
  );
}
