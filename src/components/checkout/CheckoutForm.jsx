import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useScrollToError } from '../../hooks/forms/useScrollToError';
import { formatZonedTimeRange, getFirstName } from '../../lib/bookings/bookingText';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/checkout/CheckoutForm.styles';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import FormSection from '../forms/FormSection';
import NoteField from '../forms/NoteField';
import PhoneField from '../forms/PhoneField';
import SelectionField from '../prices/SelectionField';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import PackageRow from '../ui/lists/PackageRow';
import QuestionFields from '../waivers/QuestionFields';
import CheckoutTerms from './CheckoutTerms';
import PriceSummary from './PriceSummary';

/** `children` are notices for the top of the form. */
export default function CheckoutForm({ form, quote, onChangeTime, onChangeSelection, children }) {
  const isOnline = useIsOnline();
  const { t } = useTranslation('booking');
  const { control } = form;
  const { scrollRef, trackSection } = useScrollToError(form);
  const guide = getFirstName(quote.guide_name);
  const seatCount = quote.slot.seats_available;
  const isBookable = quote.selection?.party_size <= seatCount;
  const seatsKey = quote.pricing_unit === 'group' ? 'checkout.groupSeats' : 'seatsLeft';

  return (
    <FormScrollView ref={scrollRef}>
      {children}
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
            {joinDetails(
              t('checkout.withGuide', { name: quote.guide_name }),
              quote.meeting_point_name,
            )}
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
          name="selection"
          rules={{ onChange: onChangeSelection }}
          component={SelectionField}
          priceList={quote}
          seatHint={seatCount > 0 ? t(seatsKey, { count: seatCount }) : t('checkout.noSeats')}
          maxPartySize={seatCount}
          disabled={seatCount === 0 || !isOnline}
        />
      </Card>
      {isBookable ? <CheckoutTerms quote={quote} /> : null}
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
      {isBookable ? <PriceSummary quote={quote} /> : null}
    </FormScrollView>
  );
}
