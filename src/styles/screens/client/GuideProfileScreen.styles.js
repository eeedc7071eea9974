import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  pinnedHeader: { position: 'absolute', top: 0, left: 0, right: 0 },
});
