import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import MailX from 'lucide-react-native/icons/mail-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { formatPartySize } from '../../lib/bookings/bookingText';
import { colors } from '../../styles/theme';
import Avatar from '../ui/Avatar';
import ListSection from '../ui/lists/ListSection';

const ICONS_BY_STEP = { receiver: Handshake, client: Users, sender: CalendarCheck };

/** The bookings of the `HandoverOptions` schema, and the choice of their receiver. */
export default function OfferChoices({ bookings, receivers, receiverId, onSelectReceiver }) {
  const { t } = useTranslation('handover');
  const canOffer = bookings.some((booking) => !booking.refusal_code);

  const bookingRows = bookings.map((booking) => ({
    title: booking.client_name,
    ...(booking.refusal_code
      ? { icon: MailX, tone: 'danger', subtitle: t('offer.unreachable') }
      : { icon: Users, subtitle: formatPartySize(booking.party_size) }),
  }));
  const receiverRows = receivers.map((receiver) => {
    const isSelected = receiver.id === receiverId;
    const Mark = isSelected ? CircleCheck : Circle;
    return {
      role: 'radio',
      'aria-checked': isSelected,
      title: receiver.display_name,
      subtitle: receiver.has_payouts ? receiver.area_name : t('offer.noPayouts'),
      leading: <Avatar name={receiver.display_name} photoUrl={receiver.photo_url} />,
      trailing: <Mark size={24} color={isSelected ? colors.success : colors.placeholder} />,
      onPress: () => onSelectReceiver(receiver.id),
    };
  });
  const stepRows = Object.entries(ICONS_BY_STEP).map(([step, icon]) => ({
    icon,
    tone: 'neutral',
    title: t(`offer.steps.${step}.title`),
    subtitle: t(`offer.steps.${step}.text`),
  }));

  return (
    <>
      <ListSection
        title={t('offer.bookingsTitle', { count: bookings.length })}
        rows={bookingRows}
      />
      {canOffer ? (
        <ListSection
          title={t('offer.receiversTitle')}
          hint={t('offer.receiversHint')}
          rows={receiverRows}
        />
      ) : null}
      <ListSection title={t('offer.stepsTitle')} rows={stepRows} />
    </>
  );
}
