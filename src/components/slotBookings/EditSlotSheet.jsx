import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useSlotConflict } from '../../hooks/forms/useSlotConflict';
import { useTextDraft } from '../../hooks/forms/useTextDraft';
import { MAX_CAPACITY } from '../../lib/limits';
import { countTakenSeats } from '../../lib/schedule/slotLabels';
import Banner from '../ui/Banner';
import SubmitRow from '../forms/SubmitRow';
import MessageField from '../forms/MessageField';
import FormField from '../forms/FormField';
import Sheet from '../sheets/Sheet';
import Stepper from '../forms/Stepper';
import SwitchRow from '../forms/SwitchRow';
import BlockReasonField from '../calendar/BlockReasonField';
import DateTimeFields from '../forms/dates/DateTimeFields';
import SlotConflictBanner from './SlotConflictBanner';
import UnreachableClients from './UnreachableClients';

function SaleFields({ control, slot, reasonDraft }) {
  const { t } = useTranslation('calendar');
  const isBlocked = useWatch({ control, name: 'isBlocked' });
  const takenSeatCount = countTakenSeats(slot);

  return (
    <>
      <FormField
        control={control}
        name="capacity"
        component={Stepper}
        label={t('guests.seats')}
        hint={takenSeatCount > 0 ? t('edit.takenSeats', { count: takenSeatCount }) : undefined}
        min={Math.max(takenSeatCount, 1)}
        max={MAX_CAPACITY}
      />
      {slot.is_on_sale || slot.is_outdated ? (
        <FormField
          control={control}
          name="isBlocked"
          component={SwitchRow}
          label={t('edit.block')}
          hint={t('edit.blockHint')}
        />
      ) : null}
      {isBlocked ? (
        <BlockReasonField control={control} name="block_reason" draft={reasonDraft} />
      ) : null}
    </>
  );
}

function EditSlotForm({ slot, today, isMoveOnly, messageDraft, reasonDraft, onSubmit }) {
  const { t } = useTranslation('calendar');
  const form = useForm({
    defaultValues: {
      local_date: slot.local_date,
      local_time: slot.local_time,
      capacity: slot.capacity,
      isBlocked: slot.status === 'blocked',
      block_reason: reasonDraft.getText() || slot.block_reason,
      message: messageDraft.getText(),
    },
  });
  const { control } = form;
  const { conflict, saveUnlessWarned, timeRules: rules } = useSlotConflict();
  const [localDate, localTime] = useWatch({ control, name: ['local_date', 'local_time'] });
  const isMoved = localDate !== slot.local_date || localTime !== slot.local_time;
  const notifiesClients = (isMoveOnly || isMoved) && slot.bookings.length > 0;
  const submitLabel = isMoveOnly ? t('move.submit') : t('actions.save');

  function saveSlot({ local_date, local_time, message, capacity, isBlocked, block_reason }) {
    // An untouched field is left out, so that a stale sheet cannot reopen or widen the slot.
    const initialValues = form.formState.defaultValues;
    const block = { status: isBlocked ? 'blocked' : 'open', block_reason };
    const sale = {
      ...(capacity !== initialValues.capacity && { capacity }),
      ...((isBlocked || initialValues.isBlocked) && block),
    };
    return saveUnlessWarned(async (ignoreConflicts) => {
      const move = { local_date, local_time, message, ignore_conflicts: ignoreConflicts };
      await onSubmit({ ...(isMoved && move), ...(!isMoveOnly && sale) });
      messageDraft.setText('');
      reasonDraft.setText('');
    });
  }
  const submit = useFormSubmit(form, saveSlot);

  return (
    <>
      {slot.allowed_actions.includes('move') ? (
        <DateTimeFields
          control={control}
          date={{ name: 'local_date', label: t('fields.date'), minDate: today, rules }}
          time={{ name: 'local_time', label: t('fields.startTime'), rules }}
        />
      ) : null}
      {isMoveOnly ? null : <SaleFields control={control} slot={slot} reasonDraft={reasonDraft} />}
      {notifiesClients ? (
        <>
          <MessageField
            control={control}
            draft={messageDraft}
            placeholder={t('move.messagePlaceholder')}
          />
          <Banner message={t('move.effect', { count: slot.bookings.length })} />
        </>
      ) : null}
      <SlotConflictBanner conflict={conflict} />
      <SubmitRow
        control={control}
        label={conflict ? t('move.submitAnyway') : submitLabel}
        disabled={isMoveOnly && !isMoved}
        onPress={submit}
      />
      {notifiesClients ? <UnreachableClients clients={slot.recipients.unreachable} /> : null}
    </>
  );
}

/**
 * Changes a slot's time, capacity and block, or only its time with `isMoveOnly`.
 * Props: `slot`, `today`, `isMoveOnly`, `onSubmit` (returns a promise), and Sheet's.
 */
export default function EditSlotSheet({ slot, today, isMoveOnly, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('calendar');
  const messageDraft = useTextDraft(slot.id);
  const reasonDraft = useTextDraft(slot.id);

  return (
    <Sheet
      title={t(isMoveOnly ? 'move.title' : 'edit.title')}
      subtitle={t('edit.subtitle')}
      {...sheetProps}
    >
      <EditSlotForm
        slot={slot}
        today={today}
        isMoveOnly={isMoveOnly}
        messageDraft={messageDraft}
        reasonDraft={reasonDraft}
        onSubmit={onSubmit}
      />
    </Sheet>
  );
}
