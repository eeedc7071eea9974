import { View } from 'react-native';

export default function SalesScreen() {
  return <View />;
}
