import { themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  identity: { alignItems: 'center', paddingBottom: 4 },
  statistics: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  statistic: { alignItems: 'center', paddingHorizontal: 4 },
  laterStatistic: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
