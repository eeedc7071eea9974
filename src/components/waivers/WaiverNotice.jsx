import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '../sheets/Sheet';
import ListCard from '../ui/lists/ListCard';
import Text from '../ui/Text';

/** Lets a client read `waiverText` before booking. It renders nothing without one. */
export default function WaiverNotice({ waiverText }) {
  const { t } = useTranslation('waivers');
  const [isOpen, setIsOpen] = useState(false);
  if (!waiverText) return null;

  const row = {
    icon: Signature,
    title: t('terms.title'),
    subtitle: t('terms.message'),
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      <ListCard rows={[row]} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('form.waiver.title')}>
        <Text selectable>{waiverText}</Text>
      </Sheet>
    </>
  );
}
