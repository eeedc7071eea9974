import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DiscardSheet from '../../components/sheets/DiscardSheet';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import ReviewForm from '../../components/reviews/ReviewForm';
import ReviewOutcome from '../../components/reviews/ReviewOutcome';
import Screen from '../../components/ui/layout/Screen';
import SkeletonStack, { SKELETON_HEADING } from '../../components/ui/states/SkeletonStack';
import { useCreateReview, useReviewEligibility } from '../../hooks/queries/reviews/reviews';
import { useServices } from '../../hooks/device/services';
import { useIsSignedIn, useRequireSignIn } from '../../hooks/queries/accounts/session';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';

const SKELETON = <SkeletonStack blocks={[88, 136, SKELETON_HEADING, 104]} />;

function WriteReview({ navigation, route }) {
  const { t } = useTranslation('reviews');
  const { haptics } = useServices();
  const isSignedIn = useIsSignedIn();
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

  const renderForm = () => (
    <ReviewForm
      subject={subject}
      control={form.control}
      isSignedIn={isSignedIn}
      onSubmit={() => requireSignIn() && postReview()}
    />
  );

  return (
    <Screen>
      <GradientHeader title={t('write.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      {isClosed ? (
        <ReviewOutcome
          status={status}
          subject={subject}
          onOpenGuide={() => navigation.replace('GuideProfile', { slug: subject.guide_slug })}
          onClose={navigation.goBack}
        />
      ) : (
        <QueryState query={query} skeleton={SKELETON}>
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
