import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';

export const reviewNotifications = {
  iconsByType: {
    review_prompt: { icon: Star, tone: 'warning' },
    review_received: { icon: Star, tone: 'warning' },
    review_replied: { icon: MessageCircle, tone: 'success' },
  },
  routesByTarget: {
    review_form: ({ booking_id: bookingId }) => ({ name: 'WriteReview', params: { bookingId } }),
    reviews: ({ role, guide_slug: slug }) =>
      role === 'guide' ? { name: 'ReviewInvites' } : { name: 'GuideReviews', params: { slug } },
  },
};
