import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { getCheckoutValues } from '../../lib/bookings/checkoutText';
import MinimumBanner from '../packageDetail/MinimumBanner';
import Banner from '../ui/Banner';

function getPolicy({ free_cancellation_until: deadline }, isFree) {
  if (isFree) return { key: 'free', tone: 'success', icon: ShieldCheck };
  if (!deadline) return { key: 'none', tone: 'warning' };
  return { key: 'until', tone: 'success', icon: ShieldCheck };
}

/** The minimum, the cancellation policy, and how a request works. */
export default function CheckoutTerms({ quote }) {
  const { t } = useTranslation('booking');
  const policy = getPolicy(quote, quote.selection.amount_cents === 0);
  const values = getCheckoutValues(quote);

  return (
    <>
      <MinimumBanner minimum={quote.slot.minimum} />
      <Banner
        tone={policy.tone}
        icon={policy.icon}
        title={t(`checkout.policy.${policy.key}.title`, values)}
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
