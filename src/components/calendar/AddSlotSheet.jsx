import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useSlotConflict } from '../../hooks/forms/useSlotConflict';
import { formatDuration } from '../../lib/format/dates';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';
import SubmitRow from '../forms/SubmitRow';
import DateTimeFields from '../forms/dates/DateTimeFields';
import Sheet from '../sheets/Sheet';
import SlotConflictBanner from '../slotBookings/SlotConflictBanner';
import QueryState from '../ui/states/QueryState';
import SkeletonList from '../ui/states/SkeletonList';

function AddSlotForm({ packages, date, today, onSubmit }) {
  const { t } = useTranslation('calendar');
  const form = useForm({
    defaultValues: {
      packageId: packages.length === 1 ? packages[0].id : null,
      local_date: date,
      local_time: '09:00',
    },
  });
  const options = packages.map((tripPackage) => ({
    value: tripPackage.id,
    label: tripPackage.title,
    description: t('addSlot.packageDetail', {
      duration: formatDuration(tripPackage.duration_min),
      count: tripPackage.capacity,
    }),
  }));

  const { conflict, saveUnlessWarned, timeRules: rules } = useSlotConflict();
  const submit = useFormSubmit(form, (values) =>
    saveUnlessWarned((ignoreConflicts) =>
      onSubmit({ ...values, ignore_conflicts: ignoreConflicts }),
    ),
  );

  return (
    <>
      <FormField
        control={form.control}
        name="packageId"
        rules={{ ...rules, required: t('addSlot.packageRequired') }}
        component={SelectField}
        label={t('addSlot.package')}
        options={options}
      />
      <DateTimeFields
        control={form.control}
        date={{ name: 'local_date', label: t('fields.date'), minDate: today, rules }}
        time={{ name: 'local_time', label: t('fields.startTime'), rules }}
      />
      <SlotConflictBanner conflict={conflict} />
      <SubmitRow
        control={form.control}
        label={t(conflict ? 'addSlot.submitAnyway' : 'addSlot.submit')}
        onPress={submit}
      />
    </>
  );
}

/** Props: `packagesQuery`, `date`, `today`, `onSubmit` (returns a promise), and Sheet's. */
export default function AddSlotSheet({ packagesQuery, date, today, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('calendar');

  return (
    <Sheet title={t('addSlot.title')} subtitle={t('addSlot.subtitle')} {...sheetProps}>
      <QueryState isCompact query={packagesQuery} skeleton={<SkeletonList count={2} />}>
        {() => (
          <AddSlotForm
            packages={packagesQuery.items}
            date={date}
            today={today}
            onSubmit={onSubmit}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
