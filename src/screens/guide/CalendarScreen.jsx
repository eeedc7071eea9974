import { View } from 'react-native';

export default function CalendarScreen() {
  return <View />;
}
