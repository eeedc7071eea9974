import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { createBookingInput, createEditInput } from '../../lib/bookings/outsideBookingForm';
import { formatDateTime } from '../../lib/format/dates';
import { formatMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/outsideBooking/OutsideBookingForm.styles';
import { fontScaleLimits } from '../../styles/theme';
import FormErrorBanner from '../forms/FormErrorBanner';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import ConfirmSheet from '../sheets/ConfirmSheet';
import DiscardSheet from '../sheets/DiscardSheet';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import BottomBar from '../ui/layout/BottomBar';
import PackageRow from '../ui/lists/PackageRow';
import ContactFields from './ContactFields';
import PackageChoice from './PackageChoice';
import PartyFields from './PartyFields';
import StartFields from './StartFields';

// The height of BottomBar, plus two suggested clients below the name.
const KEYBOARD_CLEARANCE = 200;

/**
 * @param {object} props
 * @param {object} props.bookingForm The result of useOutsideBookingForm.
 * @param {object[]} props.packages The packages to choose from.
 * @param {object} [props.booking] The edited booking.
 * @param {boolean} props.hasClientAccount The account gives the name and the email address.
 * @param {boolean} props.isSlotFixed Shows the package and the start instead of offering them.
 * @param {string|null} props.timeZoneName Given when it is not the device's zone.
 * @param {(input: object) => Promise<object>} props.onSave Resolves to the booking.
 * @param {(booking: object, values: object) => void} props.onSaved
 */
export default function OutsideBookingForm({
  bookingForm,
  packages,
  booking,
  hasClientAccount,
  isSlotFixed,
  timeZoneName,
  onSave,
  onSaved,
}) {
  const { t } = useTranslation('sales');
  const { form, tripPackage, start, priceQuery, amountCents } = bookingForm;
  const { errors, isDirty, isSubmitting } = form.formState;
  const [conflict, setConflict] = useState({ isOpen: false, reason: 'overlap' });
  const discardGuard = useDiscardGuard(isDirty);
  const startText = start && formatDateTime(start.local_date, start.local_time);

  async function saveBooking(values, options) {
    // The keyboard would cover a refusal.
    Keyboard.dismiss();
    const createInput = booking ? createEditInput : createBookingInput;
    try {
      const savedBooking = await onSave({ ...createInput(values, bookingForm), ...options });
      discardGuard.allowLeave();
      onSaved(savedBooking, values);
    } catch (error) {
      if (error.code !== 'slot_conflict') throw error;
      setConflict({ isOpen: true, reason: error.details.reason });
    }
  }

  const submit = useFormSubmit(form, (values) => saveBooking(values));
  const submitDespiteConflict = useFormSubmit(form, (values) =>
    saveBooking(values, { ignore_conflicts: true }),
  );
  const closeConflict = () => setConflict({ ...conflict, isOpen: false });

  /** Options belong to one package. */
  function clearOptions() {
    form.setValue('selection', { ...form.getValues('selection'), options: [] });
  }

  function confirmConflict() {
    closeConflict();
    submitDespiteConflict();
  }

  const summary = (
    <>
      <Text variant="heading" maxFontSizeMultiplier={fontScaleLimits.compact}>
        {priceQuery.data ? formatMoney(amountCents ?? 0, priceQuery.data.currency) : ' '}
      </Text>
      <Text
        variant="secondary"
        tone={start ? 'secondary' : 'accent'}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {startText ?? t('fields.selectTime')}
      </Text>
    </>
  );

  return (
    <>
      <FormScrollView bottomOffset={KEYBOARD_CLEARANCE}>
        {isSlotFixed ? (
          <PackageRow
            title={tripPackage.title}
            subtitle={startText}
            photoUrl={tripPackage.photo_url}
            category={tripPackage.category}
          />
        ) : (
          <>
            <FormField
              control={form.control}
              name="package_id"
              rules={{ onChange: clearOptions }}
              component={PackageChoice}
              label={t('form.package')}
              packages={packages}
            />
            <StartFields bookingForm={bookingForm} timeZoneName={timeZoneName} />
          </>
        )}
        <PartyFields
          bookingForm={bookingForm}
          booking={booking}
          hasClientAccount={hasClientAccount}
        />
        <ContactFields bookingForm={bookingForm} hasClientAccount={hasClientAccount} />
      </FormScrollView>
      {errors.root ? (
        <View style={styles.error}>
          <FormErrorBanner control={form.control} />
        </View>
      ) : null}
      <BottomBar leading={summary}>
        <Button
          variant="accent"
          label={t('actions.save')}
          disabled={!start || !priceQuery.data}
          isLoading={isSubmitting || priceQuery.isPlaceholderData}
          requiresNetwork
          onPress={submit}
        />
      </BottomBar>
      <ConfirmSheet
        isOpen={conflict.isOpen}
        onClose={closeConflict}
        title={t(`conflict.${conflict.reason}.title`)}
        message={t(`conflict.${conflict.reason}.message`, { start: startText })}
        confirmLabel={t('conflict.confirm')}
        requiresNetwork
        onConfirm={confirmConflict}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </>
  );
}
