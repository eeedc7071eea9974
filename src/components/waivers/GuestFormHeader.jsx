import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvalidateBookingData } from '../../hooks/queries/mutations';
import SectionHeader from '../ui/layout/SectionHeader';
import GuestFormCodeSheet from './GuestFormCodeSheet';

/** A SectionHeader that leads to the QR codes of those `bookings` whose guest form is open. */
export default function GuestFormHeader({ title, bookings }) {
  const { t } = useTranslation('waivers');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const invalidateBookingData = useInvalidateBookingData();
  const openBookings = bookings.filter((booking) => booking.guest_form?.url);
  if (openBookings.length === 0) return <SectionHeader title={title} />;

  // Guests sign on their own phones while the code is shown.
  function closeSheet() {
    setIsSheetOpen(false);
    invalidateBookingData();
  }

  const label = t(`form.${openBookings[0].guest_form.kind}.code`);
  return (
    <>
      <SectionHeader
        title={title}
        actionIcon={QrCode}
        actionLabel={label}
        onAction={() => setIsSheetOpen(true)}
      />
      <GuestFormCodeSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={label}
        bookings={openBookings}
      />
    </>
  );
}
