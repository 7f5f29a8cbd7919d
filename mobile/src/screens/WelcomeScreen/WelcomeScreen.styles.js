import { GUTTER, radii, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  page: { flexGrow: 1, paddingHorizontal: GUTTER },
  mark: { padding: 8, borderRadius: radii.control, backgroundColor: colors.accentFill },
  pitch: { flexGrow: 1, justifyContent: 'center' },
  headline: { fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  half: { flexGrow: 1, flexBasis: 130 },
}));
