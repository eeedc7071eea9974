import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../Card';
import Divider from '../Divider';
import ListRow from '../ListRow';

const PAGE_ICONS = { support: LifeBuoy, privacy: ShieldCheck, terms: FileText };

/** Links to the support, privacy and terms pages. Props: `onOpenPage(name)`. */
export default function PublicPageRows({ onOpenPage }) {
  const { t } = useTranslation('account');

  return (
    <Card variant="list">
      {Object.entries(PAGE_ICONS).map(([pageName, icon], index) => (
        <Fragment key={pageName}>
          {index > 0 ? <Divider /> : null}
          <ListRow
            icon={icon}
            tone="neutral"
            title={t(`pages.${pageName}`)}
            requiresNetwork
            onPress={() => onOpenPage(pageName)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
