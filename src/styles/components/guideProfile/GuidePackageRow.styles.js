import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  trailingPrice: { alignItems: 'flex-end' },
  price: { flexShrink: 1, marginLeft: 'auto' },
});
