import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
