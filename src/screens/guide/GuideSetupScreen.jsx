import { View } from 'react-native';

export default function GuideSetupScreen() {
  return <View />;
}
