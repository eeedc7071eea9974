import { View } from 'react-native';

import { joinDetails } from '../../lib/format/text';
import { getGuestFormBadge } from '../../lib/waivers/guestForms';
import { styles } from '../../styles/components/waivers/PartyBadges.styles';
import Badge from '../ui/Badge';

// A short answer such as "No" or "2" means nothing without its question.
const MIN_BARE_ANSWER_LENGTH = 6;
const MAX_BADGE_LENGTH = 40;

function truncateText(text) {
  const characters = [...text];
  if (characters.length <= MAX_BADGE_LENGTH) return text;
  return `${characters.slice(0, MAX_BADGE_LENGTH).join('')}…`;
}

function formatAnswer({ label, value }) {
  const isBare = value.length >= MIN_BARE_ANSWER_LENGTH;
  return isBare ? truncateText(value) : joinDetails(truncateText(label), value);
}

/** A guest list row's signatures and answers, and nothing for a `booking` that has neither. */
export default function PartyBadges({ booking }) {
  if (!booking.guest_form && booking.answers.length === 0) return null;

  return (
    <View style={styles.badges}>
      {booking.guest_form ? <Badge {...getGuestFormBadge(booking)} /> : null}
      {booking.answers.map((answer) => (
        <Badge key={answer.question_id} label={formatAnswer(answer)} style={styles.badge} />
      ))}
    </View>
  );
}
