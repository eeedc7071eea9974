import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DiscardSheet from '../../components/DiscardSheet';
import EmptyState from '../../components/EmptyState';
import FormField from '../../components/FormField';
import FormScrollView from '../../components/FormScrollView';
import GradientHeader from '../../components/GradientHeader';
import OfflineBanner from '../../components/OfflineBanner';
import PackageRow from '../../components/PackageRow';
import QueryState from '../../components/QueryState';
import RatingField from '../../components/reviews/RatingField';
import Screen from '../../components/Screen';
import SkeletonList from '../../components/SkeletonList';
import { useCreateReview, useReviewEligibility } from '../../hooks/reviews';
import { useServices } from '../../hooks/services';
import { useIsSignedIn, useRequireSignIn } from '../../hooks/session';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { formatDate } from '../../lib/dates';

const MAX_REVIEW_LENGTH = 1000;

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

function ReviewForm({ subject, form, isSubmitting, onSubmit }) {
  const { t } = useTranslation('reviews');
  const isSignedIn = useIsSignedIn();
  const serverError = form.formState.errors.root?.server;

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
            control={form.control}
            name="rating"
            rules={{ required: t('write.ratingRequired') }}
            component={RatingField}
            label={t('write.ratingLabel')}
          />
        </Card>
        <FormField
          control={form.control}
          name="text"
          label={t('write.textLabel')}
          placeholder={t('write.textPlaceholder')}
          hint={t('write.textHint')}
          multiline
          maxLength={MAX_REVIEW_LENGTH}
        />
      </FormScrollView>
      <BottomBar>
        {serverError ? <Banner tone="error" message={serverError.message} /> : null}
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

function WriteReview({ navigation, route }) {
  const { t } = useTranslation('reviews');
  const { haptics } = useServices();
  const { requireSignIn } = useRequireSignIn();
  const query = useReviewEligibility(route.params);
  const offlineStatus = useOfflineStatus(query);
  const creation = useCreateReview(route.params);
  const form = useForm({ defaultValues: { rating: null, text: '' } });

  const subject = query.data;
  const loadedStatus = query.error?.code === 'invite_unknown' ? 'unknown' : subject?.status;
  const status = creation.isSuccess ? 'posted' : loadedStatus;
  const isClosed = status !== undefined && status !== 'valid';
  const discardGuard = useDiscardGuard(form.formState.isDirty && !isClosed);

  const postReview = useFormSubmit(form, async (values) => {
    await creation.mutateAsync(values);
    haptics.notifySuccess();
  });

  function renderOutcome() {
    const name = subject?.guide_name;
    const action = subject ? (
      <Button
        label={t('write.openGuide')}
        onPress={() => navigation.replace('GuideProfile', { slug: subject.guide_slug })}
      />
    ) : null;
    return (
      <>
        <FormScrollView>
          <EmptyState
            icon={STATUS_ICONS[status]}
            category={subject?.category}
            title={t(`write.outcomes.${status}.title`)}
            message={t(`write.outcomes.${status}.message`, { name })}
          />
        </FormScrollView>
        <BottomBar>
          {action}
          <Button variant="outline" label={t('actions.done')} onPress={navigation.goBack} />
        </BottomBar>
      </>
    );
  }

  const renderForm = () => (
    <ReviewForm
      subject={subject}
      form={form}
      isSubmitting={creation.isPending}
      onSubmit={() => requireSignIn() && postReview()}
    />
  );

  return (
    <Screen>
      <GradientHeader title={t('write.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      {isClosed ? (
        renderOutcome()
      ) : (
        <QueryState query={query} skeleton={<SkeletonList count={3} />}>
          {renderForm}
        </QueryState>
      )}
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}

/** Opens with `{ bookingId }` or `{ inviteToken }`. A visitor can write first and sign in to post. */
export default function WriteReviewScreen({ navigation, route }) {
  // A second link reuses the open screen, and must not inherit its form or outcome.
  const subjectKey = route.params.inviteToken ?? route.params.bookingId;
  return <WriteReview key={subjectKey} navigation={navigation} route={route} />;
}
