import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import CheckoutTerms from '../checkout/CheckoutTerms';
import PriceSummary from '../checkout/PriceSummary';
import SectionHeader from '../ui/layout/SectionHeader';
import ListCard from '../ui/lists/ListCard';
import QuestionFields from '../waivers/QuestionFields';

/** What the client agrees to and answers before paying. Props: `quote`, and a form's `control`. */
export default function HandoverTerms({ quote, control }) {
  const { t } = useTranslation('handover');
  const { meeting_point_name: meetingPointName } = quote;

  return (
    <>
      <SectionHeader title={t('pay.title')} />
      {meetingPointName ? (
        <ListCard
          rows={[{ icon: MapPin, title: t('pay.meetingPoint'), subtitle: meetingPointName }]}
        />
      ) : null}
      <QuestionFields control={control} questions={quote.questions} />
      <PriceSummary quote={quote} />
      <CheckoutTerms quote={quote} />
    </>
  );
}
