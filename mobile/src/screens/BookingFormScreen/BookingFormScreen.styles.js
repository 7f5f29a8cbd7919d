import { radii, themedStyles } from '../../theme';

export const PLAN_SIZE = { width: 248, height: 112 };

export const useStyles = themedStyles(({ colors }) => ({
  photo: { width: 64, height: 64, borderRadius: radii.control },
  contents: { minHeight: 84 },
  count: { minWidth: 36 },
  plan: {
    minHeight: PLAN_SIZE.height + 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  floor: { borderRadius: 4, backgroundColor: colors.border },
  pile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.page,
    backgroundColor: colors.accentFill,
  },
}));
