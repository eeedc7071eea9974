import { useForm, useWatch } from 'react-hook-form';

import { formatMoneyInput, parseMoney } from '../../lib/format/money';
import { useEntrySlots } from '../queries/bookings/outsideBookings';
import { useFormSubmit } from './useFormSubmit';
import { useSlotConflict } from './useSlotConflict';

/** The original total, unless it is in another currency than the package's. */
function getDefaultAmount(trip, { currency }) {
  return currency === trip.currency ? formatMoneyInput(trip.amount_cents, currency) : '';
}

/** The receiver's choice of a package, a start and a total. `onSubmit` takes the API's input. */
export function useAcceptanceForm({ handover, packages, onSubmit }) {
  const { original_trip: trip } = handover;
  const form = useForm({
    defaultValues: {
      package_id: packages[0].id,
      local_date: trip.local_date,
      local_time: trip.local_time,
      amount: getDefaultAmount(trip, packages[0]),
    },
  });
  const values = useWatch({ control: form.control });
  const findPackage = (packageId) => packages.find(({ id }) => id === packageId) ?? packages[0];
  const tripPackage = findPackage(values.package_id);
  const { conflict, saveUnlessWarned, timeRules } = useSlotConflict();
  const slotsQuery = useEntrySlots(tripPackage.id, { from: values.local_date }, { enabled: true });
  const daySlots = (slotsQuery.data?.items ?? []).filter(
    (slot) => slot.local_date === values.local_date && slot.seats_available >= handover.party_size,
  );

  function selectPackage(packageId) {
    const nextPackage = findPackage(packageId);
    if (nextPackage.currency !== tripPackage.currency) {
      form.setValue('amount', getDefaultAmount(trip, nextPackage));
    }
    form.setValue('package_id', packageId);
    timeRules.onChange();
  }

  function selectTime(localTime) {
    form.setValue('local_time', localTime, { shouldValidate: true });
    timeRules.onChange();
  }

  function saveValues({ amount, local_date, local_time }) {
    const input = {
      package_id: tripPackage.id,
      local_date,
      local_time,
      amount_cents: parseMoney(amount, tripPackage.currency),
    };
    return saveUnlessWarned((isWarned) => onSubmit({ ...input, ignore_conflicts: isWarned }));
  }
  const submit = useFormSubmit(form, saveValues, { amount_cents: 'amount' });

  return {
    form,
    values,
    tripPackage,
    daySlots,
    conflict,
    timeRules,
    selectPackage,
    selectTime,
    submit,
  };
}
