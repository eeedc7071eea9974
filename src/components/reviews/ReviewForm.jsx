import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/dates';
import { MAX_NOTE_LENGTH } from '../../lib/limits';
import BottomBar from '../BottomBar';
import Button from '../Button';
import Card from '../Card';
import FormErrorBanner from '../FormErrorBanner';
import FormField from '../FormField';
import FormScrollView from '../FormScrollView';
import PackageRow from '../PackageRow';
import RatingField from './RatingField';

/** The rating and text of a review, with the bottom bar. `subject` is a ReviewEligibility. */
export default function ReviewForm({ subject, control, isSignedIn, isSubmitting, onSubmit }) {
  const { t } = useTranslation('reviews');

  return (
    <>
      <FormScrollView>
        <PackageRow
          title={subject.package_title}
          subtitle={`${subject.guide_name} · ${formatDate(subject.local_date)}`}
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
      <BottomBar>
        <FormErrorBanner control={control} />
        <Button
          variant="accent"
          requiresNetwork
          label={t(isSignedIn ? 'write.submit' : 'write.signIn')}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      </BottomBar>
    </>
  );
}
