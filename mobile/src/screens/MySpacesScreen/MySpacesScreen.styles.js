import { radii, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  summary: { gap: 12 },
  facts: { rowGap: 2 },
  photo: { width: 72, height: 72, borderRadius: radii.control },
  grow: { flexGrow: 1 },
}));
