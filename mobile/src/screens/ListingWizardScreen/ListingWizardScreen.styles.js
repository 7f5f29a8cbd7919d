import { radii, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  grow: { flexGrow: 1 },
  pinActions: { marginTop: 6 },
  map: { height: 220, borderRadius: radii.card, borderWidth: 1, borderColor: colors.outline },
}));
