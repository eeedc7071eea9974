import { useTranslation } from 'react-i18next';

import Button from '../Button';
import EmptyState from '../EmptyState';

/** Shown in place of content that needs a guide profile. Props: `onStart`. */
export default function SetupPrompt({ onStart, ...emptyStateProps }) {
  const { t } = useTranslation('catalog');
  return (
    <EmptyState
      category="hiking"
      title={t('setup.promptTitle')}
      message={t('setup.promptMessage')}
      action={<Button variant="accent" label={t('setup.promptAction')} onPress={onStart} />}
      {...emptyStateProps}
    />
  );
}
