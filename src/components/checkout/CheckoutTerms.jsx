import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { formatZonedTime, getFirstName } from '../../lib/bookings/bookingText';
import MinimumBanner from '../packageDetail/MinimumBanner';
import Banner from '../ui/Banner';

function getPolicy({ free_cancellation_until: deadline }, isFree) {
  if (isFree) return { key: 'free', tone: 'success', icon: ShieldCheck };
  if (!deadline) return { key: 'none', tone: 'warning' };
  return { key: 'until', tone: 'success', icon: ShieldCheck, time: formatZonedTime(deadline) };
}

/** The minimum, the cancellation policy, and how a request works. */
export default function CheckoutTerms({ quote, amountCents }) {
  const { t } = useTranslation('booking');
  const isFree = amountCents === 0;
  const policy = getPolicy(quote, isFree);
  const values = {
    guide: getFirstName(quote.guide_name),
    amountCents,
    currency: quote.currency,
    time: policy.time,
    context: isFree ? 'free' : undefined,
  };

  return (
    <>
      <MinimumBanner minimum={quote.slot.minimum} />
      <Banner
        tone={policy.tone}
        icon={policy.icon}
        title={t(`checkout.policy.${policy.key}.title`)}
        message={t(`checkout.policy.${policy.key}.message`, values)}
      />
      {quote.booking_mode === 'request' ? (
        <Banner
          icon={Hourglass}
          title={t('checkout.request.title', values)}
          message={t('checkout.request.message', values)}
        />
      ) : null}
    </>
  );
}
