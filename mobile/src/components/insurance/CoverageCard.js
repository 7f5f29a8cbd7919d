import { useNavigation } from '@react-navigation/native';
import { coverageOf } from '@storage/rules';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useHasClaimDraft } from '../../services/drafts/claimDrafts';
import { showMoney } from '../../utils/format';
import { Button, Card, Column, Row, ValueRow } from '../ui';
import { CoverageMeter } from './CoverageMeter';
import { CoverageStatus } from './CoverageStatus';
import { explainNoClaim } from './coverageWords';

export function CoverageCard({ booking }) {
  const navigation = useNavigation();
  const now = useNow();
  const hasDraft = useHasClaimDraft(booking.id);
  const coverage = coverageOf(booking, now);
  const { status, limit, remaining, uninsured } = coverage;
  const isTenant = booking.role === 'tenant';
  const money = (amount) => showMoney(amount, booking.currency);
  const open = (screen) => navigation.navigate(screen, { bookingId: booking.id });

  return (
    <Card label="Insurance">
      <CoverageStatus booking={booking} now={now} />
      {remaining < limit && <CoverageMeter coverage={coverage} currency={booking.currency} />}
      {status === 'not_started' && (
        <Column gap={6}>
          <ValueRow label="Covered from check-in" value={money(limit)} />
          {uninsured > 0 && (
            <ValueRow label="Above the cap, not insured" value={money(uninsured)} />
          )}
        </Column>
      )}
      <Row wrap>
        <Button
          pill
          variant="secondary"
          title="View coverage"
          onPress={() => open('Coverage')}
          style={styles.action}
        />
        {isTenant && (hasDraft || !explainNoClaim(booking, now)) && (
          <Button
            pill
            variant="secondary"
            title={hasDraft ? 'Continue claim' : 'File a claim'}
            onPress={() => open('ClaimForm')}
            style={styles.action}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
