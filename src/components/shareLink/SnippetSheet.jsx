import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/shareLink/SnippetSheet.styles';
import { colors } from '../../styles/theme';
import Sheet from '../sheets/Sheet';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';

const LINK_STYLE = [
  'display:inline-block',
  'padding:14px 24px',
  'border-radius:14px',
  `background:${colors.accent}`,
  `color:${colors.primary}`,
  'font:800 16px system-ui,sans-serif',
  'text-decoration:none',
].join(';');

/** HTML for a guide's own website: a plain link, which every site builder accepts. */
export default function SnippetSheet({ isOpen, url, onCopy, onClose }) {
  const { t } = useTranslation('reviews');
  const label = t('share.snippetLabel');
  const snippet = `<a href="${url}" style="${LINK_STYLE}">${label}</a>`;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('share.snippet')}
      subtitle={t('share.snippetHint')}
    >
      <View style={styles.preview}>
        <Text variant="secondary">{t('share.snippetPreview')}</Text>
        <View style={styles.previewButton}>
          <Text variant="subheading">{label}</Text>
        </View>
      </View>
      <Text selectable variant="secondary">
        {snippet}
      </Text>
      <Button icon={Copy} label={t('share.snippetCopy')} onPress={() => onCopy(snippet)} />
    </Sheet>
  );
}
