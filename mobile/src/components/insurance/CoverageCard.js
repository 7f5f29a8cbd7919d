import { useNavigation } from '@react-navigation/native';
import { coverageOf } from '@storage/rules';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useHasClaimDraft } from '../../services/drafts/claimDrafts';
import { showMoney } from '../../utils/format';
import { Button, Card, Column, Fill, IconTile, Row, Text, ValueRow } from '../ui';
import { describeCoverage, explainNoClaim, nameClaimEntry } from './coverageWords';
import { CoverageMeter } from './Meters';

export function CoverageStatus({ booking, now }) {
  const { title, detail, tone, icon } = describeCoverage(booking, now);
  return (
    <Row gap={12} align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Fill>
        <Text variant="heading">{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Fill>
    </Row>
  );
}

export function CoverageCard({ booking }) {
  const navigation = useNavigation();
  const now = useNow();
  const hasDraft = useHasClaimDraft(booking.id);
  const obstacle = explainNoClaim(booking, now);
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
          <ValueRow
            label={`Covered once ${isTenant ? 'the host confirms' : 'you confirm'}`}
            value={money(limit)}
          />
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
        {isTenant && (hasDraft || !obstacle) && (
          <Button
            pill
            variant="secondary"
            title={nameClaimEntry({ hasDraft, obstacle })}
            onPress={() => open('ClaimForm')}
            style={styles.action}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
