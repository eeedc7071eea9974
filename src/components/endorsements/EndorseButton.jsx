import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import Button from '../ui/controls/Button';

/** The toggle of one endorsement. Props: `guide`, `onChange({ slug, isEndorsed })`, and Button's. */
export default function EndorseButton({ guide, onChange, ...buttonProps }) {
  const { t } = useTranslation('reviews');
  const isEndorsed = guide.is_endorsed;

  return (
    <Button
      isSmall
      requiresNetwork
      role="checkbox"
      aria-checked={isEndorsed}
      aria-label={t('endorse.toggleLabel', { name: guide.display_name })}
      variant={isEndorsed ? 'approve' : 'outline'}
      icon={isEndorsed ? BadgeCheck : Plus}
      label={t(isEndorsed ? 'endorse.endorsed' : 'endorse.action')}
      onPress={() => onChange({ slug: guide.slug, isEndorsed: !isEndorsed })}
      {...buttonProps}
    />
  );
}
