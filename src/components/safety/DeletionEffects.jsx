import Backpack from 'lucide-react-native/icons/backpack';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Signature from 'lucide-react-native/icons/signature';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import ListCard from '../ui/lists/ListCard';
import SectionHeader from '../ui/layout/SectionHeader';

/** What deleting an account removes and keeps. Props: `isGuide`. */
export default function DeletionEffects({ isGuide }) {
  const { t } = useTranslation('safety');

  function createRow(name, icon, tone) {
    const key = `deletion.effects.${name}`;
    return { icon, tone, title: t(`${key}.title`), subtitle: t(`${key}.hint`) };
  }

  const removedRows = [
    createRow('details', UserRound, 'danger'),
    createRow('activity', Star, 'danger'),
    ...(isGuide ? [createRow('business', Backpack, 'danger')] : []),
  ];

  return (
    <>
      <SectionHeader title={t('deletion.removedTitle')} />
      <ListCard rows={removedRows} />
      <SectionHeader title={t('deletion.keptTitle')} />
      <ListCard
        rows={[
          createRow('payments', ReceiptText, 'neutral'),
          createRow('waivers', Signature, 'neutral'),
        ]}
      />
    </>
  );
}
