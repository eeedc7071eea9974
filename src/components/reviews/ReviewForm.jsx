import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/format/dates';
import { MAX_NOTE_LENGTH } from '../../lib/limits';
import Card from '../ui/Card';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import PackageRow from '../ui/lists/PackageRow';
import SubmitBar from '../forms/SubmitBar';
import RatingField from './RatingField';

/** The rating and text of a review, with the bottom bar. `subject` is a ReviewEligibility. */
export default function ReviewForm({ subject, control, isSignedIn, onSubmit }) {
  const { t } = useTranslation('reviews');

  return (
    <>
      <FormScrollView>
        <PackageRow
          title={subject.package_title}
          subtitle={`${subject.guide_name}\n${formatDate(subject.local_date)}`}
          photoUrl={subject.cover_url}
          category={subject.category}
        />
        <Card>
          <FormField
            control={control}
            name="rating"
            rules={{ required: t('write.ratingRequired') }}
            component={RatingField}
            label={t('write.ratingLabel')}
          />
        </Card>
        <FormField
          control={control}
          name="text"
          label={t('write.textLabel')}
          placeholder={t('write.textPlaceholder')}
          hint={t('write.textHint')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </FormScrollView>
      <SubmitBar
        control={control}
        label={t(isSignedIn ? 'write.submit' : 'write.signIn')}
        onPress={onSubmit}
      />
    </>
  );
}
