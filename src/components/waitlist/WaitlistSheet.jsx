import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { formatDateTime } from '../../lib/format/dates';
import FormField from '../forms/FormField';
import Stepper from '../forms/Stepper';
import SubmitRow from '../forms/SubmitRow';
import Sheet from '../sheets/Sheet';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';

function PartyForm({ slot, initialPartySize, submitLabel, onSubmit }) {
  const { t } = useTranslation('waitlist');
  const minPartySize = slot.seats_available + 1;
  const form = useForm({
    defaultValues: {
      party_size: Math.min(Math.max(initialPartySize, minPartySize), slot.capacity),
    },
  });
  const submit = useFormSubmit(form, (values) => onSubmit(values.party_size));

  return (
    <>
      <FormField
        control={form.control}
        name="party_size"
        component={Stepper}
        label={t('sheet.partySize')}
        min={minPartySize}
        max={slot.capacity}
      />
      <Text variant="secondary">{t('sheet.effect')}</Text>
      <SubmitRow control={form.control} label={submitLabel} onPress={submit} />
    </>
  );
}

/** Joins a slot's waitlist, or changes or leaves the client's `entry`. See useWaitlistSheet. */
export default function WaitlistSheet({
  offer,
  entry,
  onSubmit,
  onLeave,
  isLeaving,
  ...sheetProps
}) {
  const { t } = useTranslation('waitlist');
  if (!offer) return null;
  const { slot, title, partySize = 1 } = offer;

  return (
    <Sheet
      title={t(entry ? 'joined' : 'join')}
      subtitle={`${title}\n${formatDateTime(slot.local_date, slot.local_time)}`}
      {...sheetProps}
    >
      {entry?.has_seats ? (
        <Text>{t('errors.seats_available')}</Text>
      ) : (
        <PartyForm
          slot={slot}
          initialPartySize={entry?.party_size ?? partySize}
          submitLabel={t(entry ? 'sheet.update' : 'sheet.submit')}
          onSubmit={onSubmit}
        />
      )}
      {entry ? (
        <Button
          requiresNetwork
          variant="destructive"
          label={t('sheet.leave')}
          isLoading={isLeaving}
          onPress={onLeave}
        />
      ) : null}
    </Sheet>
  );
}
