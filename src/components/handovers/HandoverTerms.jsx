import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import CheckoutTerms from '../checkout/CheckoutTerms';
import PriceSummary from '../checkout/PriceSummary';
import FormSection from '../forms/FormSection';
import SectionHeader from '../ui/layout/SectionHeader';
import ListCard from '../ui/lists/ListCard';
import QuestionFields from '../waivers/QuestionFields';

/** What the client agrees to and answers before paying. `control` is the form's. */
export default function HandoverTerms({ quote, control, onQuestionsLayout }) {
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
      {quote.questions.length > 0 ? (
        <FormSection onLayout={onQuestionsLayout}>
          <QuestionFields control={control} questions={quote.questions} />
        </FormSection>
      ) : null}
      <PriceSummary quote={quote} />
      <CheckoutTerms quote={quote} />
    </>
  );
}
