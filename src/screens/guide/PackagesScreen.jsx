import { View } from 'react-native';

export default function PackagesScreen() {
  return <View />;
}
