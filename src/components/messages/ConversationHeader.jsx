import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import GradientHeader from '../ui/layout/GradientHeader';
import HeaderButton from '../ui/layout/HeaderButton';

/** One row high, to leave room above the keyboard. Props: `conversation`, `onBack`, `onOpenMenu`. */
export default function ConversationHeader({ conversation, onBack, onOpenMenu }) {
  const { t } = useTranslation('messages');
  const { other_party: otherParty, package_title: title } = conversation;

  return (
    <GradientHeader
      title={otherParty.display_name}
      subtitle={title ? t('subject', { title }) : undefined}
      maxLineCount={1}
      onBack={onBack}
      actions={
        <HeaderButton isIconOnly icon={Ellipsis} label={t('menu.label')} onPress={onOpenMenu} />
      }
    />
  );
}
