import MessageCircle from 'lucide-react-native/icons/message-circle';

export const messageNotifications = {
  iconsByType: {
    guide_message: { icon: MessageCircle, tone: 'success' },
  },
};
