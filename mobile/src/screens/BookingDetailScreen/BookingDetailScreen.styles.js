import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  hero: { height: 132 },
  summary: { padding: 16 },
  itemPhotos: { maxWidth: 184 },
  actionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    paddingVertical: 12,
  },
});
