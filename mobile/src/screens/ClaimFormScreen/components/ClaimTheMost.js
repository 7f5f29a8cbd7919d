import { Button } from '../../../components/ui';
import { showMoney } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';

/** The only way in which an amount above the coverage gets lowered for the tenant. */
export function ClaimTheMost({ form: { problems, coverage, booking, setAmount } }) {
  const styles = useStyles();
  if (problems.amount?.code !== 'above_coverage' || coverage.remaining === 0) return null;
  return (
    <Button
      pill
      variant="secondary"
      title={`Claim ${showMoney(coverage.remaining, booking.currency)} instead`}
      onPress={() => setAmount(coverage.remaining)}
      style={styles.shortcut}
    />
  );
}
