import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../../lib/format/dates';
import { MAX_NAME_LENGTH } from '../../lib/limits';
import Banner from '../ui/Banner';
import DateField from '../forms/dates/DateField';
import FormField from '../forms/FormField';
import QueryState from '../ui/states/QueryState';
import SelectField from '../forms/SelectField';
import SkeletonList from '../ui/states/SkeletonList';
import TimeField from '../forms/dates/TimeField';

/** The fields under `trip` that record a past outside booking. */
export default function PastTripFields({ control, packagesQuery, onCreatePackage }) {
  const { t } = useTranslation('reviews');

  function renderFields() {
    const options = packagesQuery.items.map(({ id, title }) => ({ value: id, label: title }));
    if (options.length === 0) {
      return (
        <Banner
          tone="warning"
          message={t('invite.noPackages')}
          actionLabel={t('invite.createPackage')}
          onAction={onCreatePackage}
        />
      );
    }

    return (
      <>
        <Banner title={t('invite.tripTitle')} message={t('invite.tripMessage')} />
        <FormField
          control={control}
          name="trip.client_name"
          rules={{ validate: (name) => name.trim() !== '' || t('invite.clientNameRequired') }}
          label={t('invite.clientName')}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={MAX_NAME_LENGTH}
        />
        <FormField
          control={control}
          name="trip.package_id"
          rules={{ required: t('invite.packageRequired') }}
          component={SelectField}
          label={t('invite.package')}
          options={options}
        />
        <FormField
          control={control}
          name="trip.local_date"
          rules={{ required: t('invite.dateRequired') }}
          component={DateField}
          label={t('invite.date')}
          maxDate={toLocalDate()}
        />
        <FormField
          control={control}
          name="trip.local_time"
          component={TimeField}
          label={t('invite.time')}
        />
      </>
    );
  }

  return (
    <QueryState isCompact query={packagesQuery} skeleton={<SkeletonList count={1} />}>
      {renderFields}
    </QueryState>
  );
}
