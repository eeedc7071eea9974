import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { getBaseName } from '../../lib/bookings/priceText';
import {
  countBaseGuests,
  getOptionQuantity,
  setOptionQuantity,
} from '../../lib/bookings/selection';
import { formatPrice } from '../../lib/format/prices';
import { joinDetails } from '../../lib/format/text';
import { MAX_OPTION_QUANTITY } from '../../lib/limits';
import { styles } from '../../styles/components/prices/SelectionField.styles';
import FieldFrame from '../forms/FieldFrame';
import Stepper from '../forms/Stepper';
import Divider from '../ui/Divider';

function describeGroupPrice(priceList, t) {
  const { included_guest_count: count, extra_guest_cents: extraCents, currency } = priceList;
  if (count === null || extraCents === 0) return undefined;
  return t('prices.included', { count, price: formatPrice(extraCents, currency) });
}

/**
 * A stepper for the party, or for each kind of guest, and one for each extra.
 * @param {object} props
 * @param {{ party_size: number, options: object[] }} props.value
 * @param {object} props.priceList The `PriceList` schema, with its `currency`.
 * @param {number} props.maxPartySize
 * @param {string} [props.seatHint] Such as "4 seats left".
 * @param {{ party_size: number, options: object[] }} [props.limit] No quantity can exceed its own in
 *   this selection, and what it lacks is not offered.
 */
export default function SelectionField({
  value,
  onChange,
  priceList,
  maxPartySize,
  seatHint,
  limit,
  error,
  disabled,
}) {
  const { t } = useTranslation('booking');
  const { price_options: priceOptions, currency } = priceList;
  const options = priceOptions.filter(({ id }) => !limit || getOptionQuantity(limit, id) > 0);
  const guestOptions = options.filter(({ kind }) => kind === 'guest');
  const hasGuestOptions = guestOptions.length > 0;
  const baseCount = Math.max(countBaseGuests(value, priceOptions), 0);

  /** The party keeps at least one guest, and takes no more than the free seats. */
  function getSeatBounds(count, limitCount = Infinity) {
    return {
      min: value.party_size > 1 ? 0 : count,
      max: Math.max(Math.min(count + maxPartySize - value.party_size, limitCount), count),
    };
  }

  function createOptionRow(option) {
    const quantity = getOptionQuantity(value, option.id);
    const limitCount = limit && getOptionQuantity(limit, option.id);
    const price = formatPrice(option.price_cents, currency);
    return {
      label: option.name,
      value: quantity,
      onChange: (nextQuantity) => onChange(setOptionQuantity(value, option, nextQuantity)),
      ...(option.kind === 'guest'
        ? { hint: price, ...getSeatBounds(quantity, limitCount) }
        : { hint: t('prices.extra', { price }), min: 0, max: limitCount ?? MAX_OPTION_QUANTITY }),
    };
  }

  const baseRow = {
    label: hasGuestOptions ? getBaseName(priceList.price_name) : t('checkout.partySize'),
    hint: hasGuestOptions
      ? formatPrice(priceList.unit_price_cents, currency)
      : [seatHint, describeGroupPrice(priceList, t)].filter(Boolean).join('\n'),
    value: baseCount,
    onChange: (count) => onChange({ ...value, party_size: value.party_size + count - baseCount }),
    ...getSeatBounds(baseCount, limit && countBaseGuests(limit, priceOptions)),
  };
  const extras = options.filter(({ kind }) => kind === 'extra');
  const rows = [baseRow, ...[...guestOptions, ...extras].map(createOptionRow)];

  return (
    <FieldFrame
      label={hasGuestOptions ? joinDetails(t('checkout.partySize'), seatHint) : undefined}
      error={error}
      style={styles.rows}
    >
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 ? <Divider /> : null}
          <Stepper {...row} disabled={disabled} />
        </Fragment>
      ))}
    </FieldFrame>
  );
}
