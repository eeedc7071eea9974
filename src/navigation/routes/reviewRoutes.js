import EndorsersScreen from '../../screens/client/EndorsersScreen';
import GuideReviewsScreen from '../../screens/client/GuideReviewsScreen';
import WriteReviewScreen from '../../screens/client/WriteReviewScreen';
import EndorseScreen from '../../screens/guide/reviews/EndorseScreen';
import InviteToReviewScreen from '../../screens/guide/reviews/InviteToReviewScreen';
import ReviewInvitesScreen from '../../screens/guide/reviews/ReviewInvitesScreen';

export const reviewRoutes = [
  { name: 'GuideReviews', component: GuideReviewsScreen },
  { name: 'Endorsers', component: EndorsersScreen },
  { name: 'WriteReview', component: WriteReviewScreen },
  { name: 'ReviewInvites', component: ReviewInvitesScreen, isSignInRequired: true },
  { name: 'InviteToReview', component: InviteToReviewScreen, isSignInRequired: true },
  { name: 'Endorse', component: EndorseScreen, isSignInRequired: true },
];
