import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../lib/limits';
import ChannelField from '../clients/ChannelField';
import FoldedFields from '../forms/FoldedFields';
import FormField from '../forms/FormField';
import PhoneField from '../forms/PhoneField';
import PaymentLinkSwitch from '../payments/PaymentLinkSwitch';
import SectionHeader from '../ui/layout/SectionHeader';

/** The optional fields of an outside booking. Autofill is off, since it would offer the guide's own. */
export default function ContactFields({ bookingForm, hasClientAccount }) {
  const { t } = useTranslation('sales');
  const { form, isPaymentLinkFolded } = bookingForm;
  const { control } = form;
  const [channel, shouldRequestPayment] = useWatch({
    control,
    name: ['channel', 'shouldRequestPayment'],
  });
  const hasFoldedValue = Boolean(channel || (isPaymentLinkFolded && shouldRequestPayment));

  return (
    <>
      <SectionHeader title={t('form.contact')} detail={t('form.optional')} />
      <FormField
        control={control}
        name="client_phone"
        component={PhoneField}
        label={t('form.phone')}
        autoComplete="off"
      />
      {hasClientAccount ? null : (
        <FormField
          control={control}
          name="client_email"
          label={t('form.email')}
          hint={t('form.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('contact_note')}
        />
      )}
      <FormField
        control={control}
        name="contact_note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <FoldedFields label={t('form.moreOptions')} hasValue={hasFoldedValue}>
        {isPaymentLinkFolded ? <PaymentLinkSwitch bookingForm={bookingForm} /> : null}
        <FormField control={control} name="channel" component={ChannelField} />
      </FoldedFields>
    </>
  );
}
