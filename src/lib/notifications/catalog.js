import MapPin from 'lucide-react-native/icons/map-pin';

export const catalogNotifications = {
  iconsByType: {
    meeting_point_changed: { icon: MapPin, tone: 'warning' },
  },
};
