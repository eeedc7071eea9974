import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  switchRow: { paddingVertical: 0 },
});
