import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortDate } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import SalesRow from './SalesRow';

const CHARGE_ICONS = { app: CreditCard, outside: Banknote };

/** A payment or a refund. Props: `payment`, `onOpen(bookingId)`, `isFirst`, `isLast`. */
function PaymentRow({ payment, onOpen, ...rowProps }) {
  const { t } = useTranslation('sales');
  const { kind, source, amount_cents: amountCents, local_date: localDate } = payment;
  const isRefund = kind === 'refund';

  return (
    <SalesRow
      icon={isRefund ? Undo2 : CHARGE_ICONS[source]}
      tone={isRefund ? 'danger' : 'success'}
      title={payment.client_name}
      subtitle={t(`payments.${kind}.${source}`, { date: formatShortDate(localDate) })}
      amount={formatMoney(isRefund ? -amountCents : amountCents, payment.currency)}
      amountTone={isRefund ? 'danger' : 'default'}
      onPress={() => onOpen(payment.booking_id)}
      {...rowProps}
    />
  );
}

export default memo(PaymentRow);
