import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import FormScrollView from '../forms/FormScrollView';
import Button from '../ui/controls/Button';
import BottomBar from '../ui/layout/BottomBar';
import EmptyState from '../ui/states/EmptyState';

const STATUS_ICONS = {
  reviewed: CircleCheck,
  used: CircleCheck,
  not_completed: Clock,
  expired: Clock,
  revoked: Link2Off,
  unknown: Link2Off,
  own_trip: UserRound,
  other_client: UserRound,
};

/** Confirms a posted review, or says why none can be written. An unknown link has no `subject`. */
export default function ReviewOutcome({ status, subject, onOpenGuide, onClose }) {
  const { t } = useTranslation('reviews');

  return (
    <>
      <FormScrollView>
        <EmptyState
          icon={STATUS_ICONS[status]}
          category={subject?.category}
          title={t(`write.outcomes.${status}.title`)}
          message={t(`write.outcomes.${status}.message`, { name: subject?.guide_name })}
        />
      </FormScrollView>
      <BottomBar>
        {subject ? <Button label={t('write.openGuide')} onPress={onOpenGuide} /> : null}
        <Button variant="outline" label={t('actions.done')} onPress={onClose} />
      </BottomBar>
    </>
  );
}
