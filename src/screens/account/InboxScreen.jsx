import { View } from 'react-native';

export default function InboxScreen() {
  return <View />;
}
