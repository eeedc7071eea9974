import { View } from 'react-native';

export default function MyTripsScreen() {
  return <View />;
}
