import Code from 'lucide-react-native/icons/code';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../styles/theme';
import ListSection from '../ui/lists/ListSection';

/** The ways to put a guide's link on paper or on their own website. */
export default function ShareTools({
  isSavingQrImage,
  onOpenPoster,
  onSaveQrImage,
  onOpenSnippet,
}) {
  const { t } = useTranslation('reviews');
  const rows = [
    {
      icon: Printer,
      title: t('share.poster'),
      subtitle: t('share.posterHint'),
      requiresNetwork: true,
      onPress: onOpenPoster,
    },
    {
      icon: QrCode,
      title: t('share.qrImage'),
      subtitle: t('share.qrImageHint'),
      requiresNetwork: true,
      disabled: isSavingQrImage,
      trailing: isSavingQrImage ? <ActivityIndicator aria-hidden color={colors.primary} /> : null,
      onPress: onSaveQrImage,
    },
    {
      icon: Code,
      title: t('share.snippet'),
      subtitle: t('share.snippetRowHint'),
      onPress: onOpenSnippet,
    },
  ];

  return <ListSection title={t('share.toolsTitle')} rows={rows} />;
}
