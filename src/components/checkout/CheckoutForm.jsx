import { useTranslation } from 'react-i18next';

import { useScrollToError } from '../../hooks/forms/useScrollToError';
import {
  formatPriceBreakdown,
  formatZonedTimeRange,
  getFirstName,
} from '../../lib/bookings/bookingText';
import { formatMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/checkout/CheckoutForm.styles';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import FormSection from '../forms/FormSection';
import PackageRow from '../ui/lists/PackageRow';
import PhoneField from '../forms/PhoneField';
import Stepper from '../forms/Stepper';
import SummaryRow from '../ui/SummaryRow';
import Text from '../ui/Text';
import QuestionFields from '../waivers/QuestionFields';
import CheckoutTerms from './CheckoutTerms';
import NoteField from '../forms/NoteField';

function PriceSummary({ quote, partySize, amountCents }) {
  const { t } = useTranslation('booking');
  const total = amountCents > 0 ? formatMoney(amountCents, quote.currency) : t('price.free');

  return (
    <Card>
      {amountCents > 0 ? (
        <>
          <SummaryRow label={formatPriceBreakdown(quote, partySize)} value={total} />
          <SummaryRow label={t('checkout.fee')} value={t('checkout.noFee')} tone="success" />
          <Divider />
        </>
      ) : null}
      <SummaryRow isTotal label={t('total')} value={total} />
    </Card>
  );
}

/** `amountCents` is the total for `partySize`, or undefined when the party does not fit. */
export default function CheckoutForm({
  form,
  quote,
  partySize,
  amountCents,
  onChangeTime,
  onChangePartySize,
}) {
  const { t } = useTranslation('booking');
  const { control } = form;
  const { scrollRef, trackSection } = useScrollToError(form);
  const guide = getFirstName(quote.guide_name);
  const seatCount = quote.slot.seats_available;
  const isBookable = amountCents !== undefined;
  const seatsKey = quote.pricing_unit === 'group' ? 'checkout.groupSeats' : 'seatsLeft';

  return (
    <FormScrollView ref={scrollRef}>
      <Card>
        <PackageRow
          isBare
          title={quote.package_title}
          subtitle={formatZonedTimeRange(quote.slot)}
          photoUrl={quote.cover_url}
          category={quote.category}
          thumbnailSize={64}
        >
          <Text variant="secondary" style={styles.guideName}>
            {t('checkout.withGuide', { name: quote.guide_name })}
          </Text>
          <Button
            isSmall
            requiresNetwork
            variant="link"
            label={t('checkout.changeTime')}
            onPress={onChangeTime}
            style={styles.changeButton}
          />
        </PackageRow>
        <Divider />
        <FormField
          control={control}
          name="party_size"
          rules={{ onChange: onChangePartySize }}
          component={Stepper}
          label={t('checkout.partySize')}
          hint={seatCount > 0 ? t(seatsKey, { count: seatCount }) : t('checkout.noSeats')}
          max={Math.max(quote.totals.length, 1)}
          disabled={seatCount === 0}
        />
      </Card>
      {isBookable ? <CheckoutTerms quote={quote} amountCents={amountCents} /> : null}
      {quote.questions.length > 0 ? (
        <FormSection onLayout={trackSection('answers')}>
          <QuestionFields control={control} questions={quote.questions} />
        </FormSection>
      ) : null}
      <FormField
        control={control}
        name="client_phone"
        component={PhoneField}
        label={t('checkout.phone')}
        placeholder={t('checkout.phonePlaceholder', { guide })}
      />
      <NoteField
        control={control}
        name="contact_note"
        label={t('checkout.note', { guide })}
        placeholder={t('checkout.notePlaceholder')}
      />
      {isBookable ? (
        <PriceSummary quote={quote} partySize={partySize} amountCents={amountCents} />
      ) : null}
    </FormScrollView>
  );
}
