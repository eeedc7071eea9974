import { useTranslation } from 'react-i18next';

import WebPageFrame from '../ui/layout/WebPageFrame';

/** The gateway's page during the 'card' step of `payment`, the result of useCheckoutPayment. */
export default function CardPage({ payment }) {
  const { t } = useTranslation('booking');
  if (payment.step !== 'card') return null;

  return (
    <WebPageFrame
      url={payment.cardPage.checkout_url}
      returnUrl={payment.cardPage.return_url}
      label={t('checkout.cardTitle')}
      errorMessage={t('checkout.cardPageFailed')}
      onReturn={payment.leaveCardPage}
    />
  );
}
