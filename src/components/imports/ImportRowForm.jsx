import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { createRowFix, createRowValues, formatRowError } from '../../lib/clients/importPreview';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../lib/limits';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';
import SubmitRow from '../forms/SubmitRow';
import DateField from '../forms/dates/DateField';
import TimeField from '../forms/dates/TimeField';
import Banner from '../ui/Banner';
import Button from '../ui/controls/Button';

const CONTACT_FIELDS = {
  client_name: { maxLength: MAX_NAME_LENGTH, autoCapitalize: 'words', autoComplete: 'off' },
  client_email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'off' },
  client_phone: { inputMode: 'tel', autoComplete: 'off' },
};
const BOOKING_FIELDS = {
  local_date: { component: DateField },
  local_time: { component: TimeField },
  party_size: { inputMode: 'numeric' },
  amount: { inputMode: 'decimal' },
  paid: { inputMode: 'decimal' },
  paid_on: { component: DateField, isClearable: true },
};
const NOTE_FIELDS = { note: { multiline: true, maxLength: MAX_NOTE_LENGTH } };

/** Edits the cells of one `row`. `onSubmit(fix)` sends them, and `onLeaveOut` skips the row. */
export default function ImportRowForm({ row, packageOptions, onSubmit, onLeaveOut }) {
  const { t } = useTranslation('clients');
  const form = useForm({ defaultValues: createRowValues(row) });
  const submit = useFormSubmit(form, (values) => onSubmit(createRowFix(row, values)));
  const packageField = {
    component: SelectField,
    label: t('fields.package'),
    options: packageOptions,
  };
  const fields = {
    ...CONTACT_FIELDS,
    ...(row.kind === 'booking' && { package_id: packageField, ...BOOKING_FIELDS }),
    ...NOTE_FIELDS,
  };

  function getErrorProps(name) {
    const error = row.errors.find(({ field }) => field === name);
    return error && !form.formState.dirtyFields[name] ? { error: formatRowError(error) } : {};
  }
  const otherErrors = row.errors.filter(({ field }) => !(field in fields));

  return (
    <>
      {otherErrors.length > 0 ? (
        <Banner tone="warning" message={otherErrors.map(formatRowError).join(' ')} />
      ) : null}
      {Object.entries(fields).map(([name, fieldProps]) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`fields.${name}`)}
          {...fieldProps}
          {...getErrorProps(name)}
        />
      ))}
      <SubmitRow control={form.control} label={t('actions.save')} onPress={submit} />
      {row.status === 'skipped' ? null : (
        <Button
          variant="outline"
          label={t('preview.leaveOut')}
          requiresNetwork
          onPress={onLeaveOut}
        />
      )}
    </>
  );
}
