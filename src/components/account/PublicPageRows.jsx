import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import ListCard from '../ui/lists/ListCard';

const PAGE_ICONS = { support: LifeBuoy, privacy: ShieldCheck, terms: FileText };

/** Links to the support, privacy and terms pages. Props: `onOpenPage(name)`. */
export default function PublicPageRows({ onOpenPage }) {
  const { t } = useTranslation('account');

  const rows = Object.entries(PAGE_ICONS).map(([pageName, icon]) => ({
    icon,
    tone: 'neutral',
    title: t(`pages.${pageName}`),
    requiresNetwork: true,
    onPress: () => onOpenPage(pageName),
  }));

  return <ListCard rows={rows} />;
}
