import Camera from 'lucide-react-native/icons/camera';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { showToast } from '../../lib/toast';
import { styles } from '../../styles/components/guideProfile/GuideLinks.styles';
import Chip from '../ui/controls/Chip';
import IconButton from '../ui/controls/IconButton';

const LINK_ICONS = { website_url: Globe, instagram_url: Camera, facebook_url: ExternalLink };

/** A guide's website and social links, as chips or, with `isCompact`, as icons. */
export default function GuideLinks({ guide, isCompact = false }) {
  const { t } = useTranslation('reviews');
  const { links } = useServices();
  const fields = Object.keys(LINK_ICONS).filter((field) => guide[field]);
  if (fields.length === 0) return null;

  function openLink(url) {
    links.openUrl(url).catch(() => showToast({ type: 'error', title: t('links.failed') }));
  }

  return (
    <View style={isCompact ? styles.icons : styles.chips}>
      {fields.map((field) => {
        const linkProps = {
          role: 'link',
          icon: LINK_ICONS[field],
          label: t(`links.${field}`),
          onPress: () => openLink(guide[field]),
        };
        return isCompact ? (
          <IconButton key={field} variant="plain" {...linkProps} />
        ) : (
          <Chip key={field} {...linkProps} />
        );
      })}
    </View>
  );
}
