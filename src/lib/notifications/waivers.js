import Signature from 'lucide-react-native/icons/signature';

export const waiverNotifications = {
  iconsByType: {
    guest_form_reminder: { icon: Signature, tone: 'warning' },
  },
};
