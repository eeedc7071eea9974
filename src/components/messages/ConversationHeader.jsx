import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import { styles } from '../../styles/components/messages/ConversationHeader.styles';
import { fontScaleLimits } from '../../styles/theme';
import GradientHeader from '../ui/layout/GradientHeader';
import HeaderButton from '../ui/layout/HeaderButton';
import Text from '../ui/Text';

const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: fontScaleLimits.compact,
  style: styles.line,
};

/** One row high, to leave room above the keyboard. Props: `conversation`, `onBack`, `onOpenMenu`. */
export default function ConversationHeader({ conversation, onBack, onOpenMenu }) {
  const { t } = useTranslation('messages');
  const { other_party: otherParty, package_title: title } = conversation;

  const heading = (
    <>
      <Text role="heading" variant="heading" tone="onHeader" {...LINE_PROPS}>
        {otherParty.display_name}
      </Text>
      {title ? (
        <Text variant="secondary" tone="onHeaderSecondary" {...LINE_PROPS}>
          {t('subject', { title })}
        </Text>
      ) : null}
    </>
  );

  return (
    <GradientHeader
      leading={heading}
      onBack={onBack}
      actions={
        <HeaderButton isIconOnly icon={Ellipsis} label={t('menu.label')} onPress={onOpenMenu} />
      }
    />
  );
}
