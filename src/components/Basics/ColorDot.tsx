import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: 6 },
});

export const ColorDot = ({ color }: { color: string }) => (
  <View style={[styles.dot, { backgroundColor: color }]} />
);
