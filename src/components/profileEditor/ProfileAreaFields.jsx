import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDistance, usesMiles } from '../../lib/format/distance';
import { isCommaListWithin } from '../../lib/format/text';
import { MAX_AREA_NAME_LENGTH, MAX_PLACE_COUNT, MAX_PLACE_LENGTH } from '../../lib/limits';
import { includeValue } from '../../lib/presets';
import FoldedFields from '../forms/FoldedFields';
import FormField from '../forms/FormField';
import PinField from '../forms/PinField';
import SelectField from '../forms/SelectField';
import TimeZoneField from './TimeZoneField';

const RADIUS_PRESETS_KM = [5, 10, 25, 50, 80, 120, 200, 500];
const PLACE_LIMITS = { maxCount: MAX_PLACE_COUNT, maxLength: MAX_PLACE_LENGTH };

/** The profile form's pin, area name, places, radius and time zone. */
export default function ProfileAreaFields({ control, timeZoneProps }) {
  const { t } = useTranslation('catalog');
  const [selectedRadiusKm, places] = useWatch({ control, name: ['radius_km', 'served_places'] });
  const radiusKey = usesMiles() ? 'profileForm.radiusWithMiles' : 'profileForm.radiusKm';
  const radiusOptions = includeValue(RADIUS_PRESETS_KM, selectedRadiusKm).map((radiusKm) => ({
    value: radiusKm,
    label: t(radiusKey, { radiusKm, miles: formatDistance(radiusKm) }),
  }));

  return (
    <>
      <FormField
        control={control}
        name="pin"
        rules={{ required: t('profileForm.pinRequired') }}
        component={PinField}
        label={t('profileForm.pin')}
        hint={t('profileForm.pinHint')}
        radiusKm={selectedRadiusKm}
      />
      <FormField
        control={control}
        name="radius_km"
        component={SelectField}
        options={radiusOptions}
        label={t('profileForm.radius')}
        hint={t('profileForm.radiusHint')}
      />
      <FormField
        control={control}
        name="area_name"
        label={t('profileForm.areaName')}
        placeholder={t('profileForm.areaNamePlaceholder')}
        hint={t('profileForm.areaNameHint')}
        maxLength={MAX_AREA_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FoldedFields label={t('profileForm.addPlaces')} hasValue={Boolean(places)}>
        <FormField
          control={control}
          name="served_places"
          rules={{
            validate: (text) =>
              isCommaListWithin(text, PLACE_LIMITS) || t('profileForm.placesInvalid', PLACE_LIMITS),
          }}
          label={t('profileForm.places')}
          placeholder={t('profileForm.placesPlaceholder')}
          hint={t('profileForm.placesHint')}
          multiline
          autoCapitalize="words"
        />
      </FoldedFields>
      <FormField control={control} name="time_zone" component={TimeZoneField} {...timeZoneProps} />
    </>
  );
}
