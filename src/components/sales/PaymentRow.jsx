import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatOptions } from '../../lib/bookings/priceText';
import { formatShortDate } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import { joinDetails } from '../../lib/format/text';
import SalesRow from './SalesRow';

const ICONS_BY_METHOD = { card: CreditCard, cash: Banknote, transfer: Landmark, other: Banknote };

function getIcon({ kind, purpose, method }) {
  if (kind === 'refund') return Undo2;
  return purpose === 'tip' ? HandCoins : ICONS_BY_METHOD[method];
}

/** A payment or a refund. Props: `payment`, `onOpen(bookingId)`, `isFirst`, `isLast`. */
function PaymentRow({ payment, onOpen, ...rowProps }) {
  const { t } = useTranslation('sales');
  const { kind, purpose, source, amount_cents: amountCents, local_date: localDate } = payment;
  const isRefund = kind === 'refund';
  const type = t(`payments.types.${purpose}.${kind}`, {
    method: t(`payments:methods.${payment.method}`),
  });
  const details = joinDetails(type, t(`totals.${source}`), formatShortDate(localDate));
  const options = !isRefund && purpose === 'trip' && formatOptions(payment.booking_items);

  return (
    <SalesRow
      icon={getIcon(payment)}
      tone={isRefund ? 'danger' : 'success'}
      title={payment.client_name}
      subtitle={options ? `${details}\n${options}` : details}
      amount={formatMoney(isRefund ? -amountCents : amountCents, payment.currency)}
      amountTone={isRefund ? 'danger' : 'default'}
      onPress={() => onOpen(payment.booking_id)}
      {...rowProps}
    />
  );
}

export default memo(PaymentRow);
