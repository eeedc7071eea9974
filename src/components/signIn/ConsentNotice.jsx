import { useTranslation } from 'react-i18next';

import { styles } from '../../styles/components/signIn/ConsentNotice.styles';
import Text from '../ui/Text';

/** Links to the terms and the privacy policy, on a dark background. Props: `onOpenPage(name)`. */
export default function ConsentNotice({ onOpenPage }) {
  const { t } = useTranslation('auth');

  const renderLink = (pageName) => (
    <Text
      role="link"
      variant="caption"
      tone="onHeader"
      style={styles.link}
      onPress={() => onOpenPage(pageName)}
    >
      {t(`welcome.${pageName}`)}
    </Text>
  );

  return (
    <Text variant="caption" tone="onHeaderSecondary" align="center">
      {t('welcome.consent')} {renderLink('terms')} {t('welcome.and')} {renderLink('privacy')}
    </Text>
  );
}
