import { themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { flexShrink: 0 },
}));
