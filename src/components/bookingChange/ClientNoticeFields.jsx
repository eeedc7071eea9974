import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookings/bookingText';
import MessageField from '../forms/MessageField';
import Banner from '../ui/Banner';

/** The guide's `message`, and whether the client hears of the change. `subject` names the texts. */
export default function ClientNoticeFields({ control, booking, subject }) {
  const { t } = useTranslation('booking');
  const values = getWordingValues(booking);
  const isReachable = booking.is_client_reachable;

  return (
    <>
      {isReachable ? <MessageField control={control} recipientName={values.client} /> : null}
      <Banner message={t(`${subject}.${isReachable ? 'notified' : 'notNotified'}`, values)} />
    </>
  );
}
