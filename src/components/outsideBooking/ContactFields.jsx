import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../lib/limits';
import ChannelField from '../clients/ChannelField';
import FormField from '../forms/FormField';
import PhoneField from '../forms/PhoneField';
import SectionHeader from '../ui/layout/SectionHeader';

/** The optional fields of an outside booking. Autofill is off, since it would offer the guide's own. */
export default function ContactFields({ form, hasClientAccount }) {
  const { t } = useTranslation('sales');
  const { control } = form;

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
      <FormField control={control} name="channel" component={ChannelField} />
    </>
  );
}
