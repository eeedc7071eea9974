import { useTranslation } from 'react-i18next';

import Button from '../ui/controls/Button';
import EmptyState from '../ui/states/EmptyState';

/** Shown in place of content that needs a guide profile. Props: `onStart`, `isCompact`. */
export default function SetupPrompt({ onStart, isCompact = false }) {
  const { t } = useTranslation('catalog');
  return (
    <EmptyState
      category="hiking"
      title={t('setup.promptTitle')}
      message={t('setup.promptMessage')}
      action={<Button variant="accent" label={t('setup.promptAction')} onPress={onStart} />}
      isCompact={isCompact}
      isScrollable={!isCompact}
    />
  );
}
