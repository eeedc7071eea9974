import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { colors, sizes } from '../../styles/theme';
import FieldFrame from '../forms/FieldFrame';
import ListCard from '../ui/lists/ListCard';

const REASONS = ['misleading', 'offensive', 'unsafe', 'spam', 'other'];

/** A radio group of the reasons for a report, for FormField. */
export default function ReportReasonField({ label, error, value, onChange }) {
  const { t } = useTranslation('safety');

  function createRow(reason) {
    const isSelected = reason === value;
    return {
      role: 'radio',
      'aria-checked': isSelected,
      title: t(`report.reasons.${reason}`),
      trailing: isSelected ? (
        <CircleCheck size={sizes.iconLarge} color={colors.success} />
      ) : (
        <Circle size={sizes.iconLarge} color={colors.placeholder} />
      ),
      onPress: () => onChange(reason),
    };
  }

  return (
    <FieldFrame label={label} error={error}>
      <ListCard role="radiogroup" aria-label={label} rows={REASONS.map(createRow)} />
    </FieldFrame>
  );
}
