import { radii, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  photo: { width: 56, height: 56, borderRadius: radii.control },
  headline: { rowGap: 2, alignItems: 'flex-start' },
  name: { flexGrow: 1, flexBasis: 110 },
}));
