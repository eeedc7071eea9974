import Backpack from 'lucide-react-native/icons/backpack';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MINUTES_PER_HOUR, formatDuration } from '../../lib/format/dates';
import { includeValue } from '../../lib/presets';
import { joinDetails } from '../../lib/format/text';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import FormField from '../forms/FormField';
import SegmentedControl from '../ui/SegmentedControl';
import SelectField from '../forms/SelectField';
import ExpandableRow from './ExpandableRow';
import PinField from '../forms/PinField';

const PRICING_UNITS = ['person', 'group'];
const LEAD_TIME_PRESETS_MIN = [0, 1, 2, 4, 12, 24, 48, 168].map(
  (hours) => hours * MINUTES_PER_HOUR,
);
const CUTOFF_PRESETS_HOURS = [0, 12, 24, 48, 72, 168, 336, 720];

function formatHours(hours) {
  return formatDuration(hours * MINUTES_PER_HOUR, { long: true });
}

function PolicyRow({ control }) {
  const { t } = useTranslation('catalog');
  const [pricingUnit, leadTimeMin, cutoffHours] = useWatch({
    control,
    name: ['pricing_unit', 'min_lead_time_min', 'cancellation_cutoff_hours'],
  });
  const formatLeadTime = (minutes) =>
    minutes === 0 ? t('editor.leadTimeNone') : formatDuration(minutes, { long: true });
  const formatCutoff = (hours) =>
    hours === 0
      ? t('editor.cutoffAtStart')
      : t('editor.cutoffBefore', { duration: formatHours(hours) });
  const summary = joinDetails(
    t(`editor.pricingUnits.${pricingUnit}`),
    leadTimeMin > 0 && t('editor.leadTimeSummary', { duration: formatDuration(leadTimeMin) }),
    t(cutoffHours === 0 ? 'editor.cutoffSummaryAtStart' : 'editor.cutoffSummaryBefore', {
      duration: formatHours(cutoffHours),
    }),
  );

  return (
    <ExpandableRow icon={ShieldCheck} title={t('editor.pricingSection')} summary={summary}>
      <FormField
        control={control}
        name="pricing_unit"
        component={SegmentedControl}
        options={PRICING_UNITS.map((value) => ({
          value,
          label: t(`editor.pricingUnits.${value}`),
        }))}
        label={t('editor.pricingUnit')}
        hint={t(`editor.pricingUnitHints.${pricingUnit}`)}
      />
      <FormField
        control={control}
        name="min_lead_time_min"
        component={SelectField}
        options={includeValue(LEAD_TIME_PRESETS_MIN, leadTimeMin).map((value) => ({
          value,
          label: formatLeadTime(value),
        }))}
        label={t('editor.leadTime')}
        hint={t('editor.leadTimeHint')}
      />
      <FormField
        control={control}
        name="cancellation_cutoff_hours"
        component={SelectField}
        options={includeValue(CUTOFF_PRESETS_HOURS, cutoffHours).map((value) => ({
          value,
          label: formatCutoff(value),
        }))}
        label={t('editor.cutoff')}
        hint={t('editor.cutoffHint')}
      />
    </ExpandableRow>
  );
}

function MeetingPointRow({ control, profile }) {
  const { t } = useTranslation('catalog');
  const [name, pin] = useWatch({ control, name: ['meeting_point_name', 'pin'] });
  const isAreaPin = pin.lat === profile.lat && pin.lng === profile.lng;
  const pinSummary = t(isAreaPin ? 'editor.meetingSummary' : 'editor.meetingPinSummary');

  return (
    <ExpandableRow icon={MapPin} title={t('editor.meetingSection')} summary={name || pinSummary}>
      <FormField
        control={control}
        name="meeting_point_name"
        label={t('editor.meetingName')}
        placeholder={t('editor.meetingNamePlaceholder')}
        maxLength={200}
      />
      <FormField
        control={control}
        name="pin"
        component={PinField}
        label={t('editor.meetingPin')}
        hint={t('editor.meetingPinHint')}
      />
      <FormField
        control={control}
        name="meeting_point_directions"
        label={t('editor.directions')}
        placeholder={t('editor.directionsPlaceholder')}
        multiline
        maxLength={1000}
      />
    </ExpandableRow>
  );
}

function EquipmentRow({ control }) {
  const { t } = useTranslation('catalog');
  const hasNotes = useWatch({ control, name: 'equipment_notes' }).trim() !== '';
  const summary = t(hasNotes ? 'editor.equipmentAdded' : 'editor.equipmentSummary');

  return (
    <ExpandableRow icon={Backpack} title={t('editor.equipment')} summary={summary}>
      <FormField
        control={control}
        name="equipment_notes"
        isLabelHidden
        label={t('editor.equipment')}
        placeholder={t('editor.equipmentPlaceholder')}
        multiline
        maxLength={1000}
      />
    </ExpandableRow>
  );
}

/** The optional settings of a package, collapsed. Props: `control`, `profile`. */
export default function PackageExtras({ control, profile }) {
  return (
    <Card variant="list">
      <PolicyRow control={control} />
      <Divider />
      <MeetingPointRow control={control} profile={profile} />
      <Divider />
      <EquipmentRow control={control} />
    </Card>
  );
}
