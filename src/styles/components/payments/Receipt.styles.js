import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  headline: { paddingVertical: 0 },
});
