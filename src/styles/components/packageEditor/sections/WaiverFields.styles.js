import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  waiverText: { minHeight: 160, maxHeight: 260 },
});
