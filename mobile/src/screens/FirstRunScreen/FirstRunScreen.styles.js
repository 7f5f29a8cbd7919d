import { themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  role: { flexDirection: 'row', alignItems: 'center' },
  chosenRole: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
