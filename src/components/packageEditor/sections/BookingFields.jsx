import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatHours } from '../../../lib/catalog/packageSummaries';
import FieldFrame from '../../forms/FieldFrame';
import FormField from '../../forms/FormField';
import Stepper from '../../forms/Stepper';
import { BookingModeField } from '../fields/BasicFields';
import PresetField from '../fields/PresetField';

const DEPOSIT_PRESETS_PERCENT = [10, 20, 25, 30, 40, 50, 75, 100];
const CUTOFF_PRESETS_HOURS = [0, 12, 24, 48, 72, 168, 336, 720];

export default function BookingFields({ form: { control } }) {
  const { t } = useTranslation('catalog');
  const context = useWatch({ control, name: 'deposit_percent' }) < 100 ? 'deposit' : undefined;
  const [pricingUnit, capacity] = useWatch({ control, name: ['pricing_unit', 'capacity'] });
  const formatDeposit = (percent) =>
    t(percent < 100 ? 'editor.deposit.part' : 'editor.deposit.whole', { percent });
  const formatCutoff = (hourCount) =>
    hourCount === 0
      ? t('editor.cutoffAtStart')
      : t('editor.cutoffBefore', { duration: formatHours(hourCount) });

  return (
    <>
      <BookingModeField control={control} />
      <FormField
        control={control}
        name="deposit_percent"
        component={PresetField}
        presets={DEPOSIT_PRESETS_PERCENT}
        formatValue={formatDeposit}
        label={t('editor.deposit.label')}
        hint={t('editor.deposit.hint', { context })}
      />
      <FormField
        control={control}
        name="cancellation_cutoff_hours"
        component={PresetField}
        presets={CUTOFF_PRESETS_HOURS}
        formatValue={formatCutoff}
        label={t('editor.cutoff')}
        hint={t('editor.cutoffHint', { context })}
      />
      {pricingUnit === 'person' ? (
        <FieldFrame hint={t('calendar:minimum.fieldHint')}>
          <FormField
            control={control}
            name="min_guest_count"
            component={Stepper}
            max={Number(capacity) || 1}
            label={t('calendar:minimum.field')}
          />
        </FieldFrame>
      ) : null}
    </>
  );
}
