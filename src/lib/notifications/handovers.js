import Handshake from 'lucide-react-native/icons/handshake';

export const handoverNotifications = {
  iconsByType: {
    booking_handed_over: { icon: Handshake, tone: 'success' },
    handover_accepted: { icon: Handshake, tone: 'warning' },
    handover_ended: { icon: Handshake, tone: 'neutral' },
    handover_offer_ended: { icon: Handshake, tone: 'neutral' },
    handover_offered: { icon: Handshake, tone: 'warning' },
  },
  routesByTarget: {
    handover: ({ target_params: params }) => ({
      name: 'Handover',
      params: { handoverId: params.handover_id },
    }),
  },
};
