import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../styles/theme';
import Button from '../ui/controls/Button';
import GradientHeader from '../ui/layout/GradientHeader';
import Screen from '../ui/layout/Screen';
import EmptyState from '../ui/states/EmptyState';

/** For a link to a package that is inactive, hidden or unknown. `children` are its alternatives. */
export default function PackageNotFound({ onBack, children }) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <GradientHeader title={t('notFound.header')} onBack={onBack} />
      <ScrollView
        contentContainerStyle={[layout.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <EmptyState
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={<Button label={t('actions.goBack')} onPress={onBack} />}
        />
        {children}
      </ScrollView>
    </Screen>
  );
}
