import EndorsersScreen from '../../screens/client/EndorsersScreen';
import GuideProfileScreen from '../../screens/client/GuideProfileScreen';
import GuideReviewsScreen from '../../screens/client/GuideReviewsScreen';
import WriteReviewScreen from '../../screens/client/WriteReviewScreen';
import EndorseScreen from '../../screens/guide/reviews/EndorseScreen';
import InviteToReviewScreen from '../../screens/guide/reviews/InviteToReviewScreen';
import ReviewInvitesScreen from '../../screens/guide/reviews/ReviewInvitesScreen';
import ShareLinkScreen from '../../screens/guide/catalog/ShareLinkScreen';

export const reviewRoutes = [
  { name: 'GuideProfile', component: GuideProfileScreen },
  { name: 'GuideReviews', component: GuideReviewsScreen },
  { name: 'Endorsers', component: EndorsersScreen },
  { name: 'WriteReview', component: WriteReviewScreen },
  { name: 'ReviewInvites', component: ReviewInvitesScreen, isSignInRequired: true },
  { name: 'InviteToReview', component: InviteToReviewScreen, isSignInRequired: true },
  { name: 'Endorse', component: EndorseScreen, isSignInRequired: true },
  { name: 'ShareLink', component: ShareLinkScreen, isSignInRequired: true },
];
