import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  price: { width: '100%' },
});
