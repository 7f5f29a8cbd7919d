import { QueryView } from '../../components/data';
import { DocumentEntry } from '../../components/insurance/Documents';
import { Screen } from '../../components/layout';
import { MenuCard, MenuRow } from '../../components/ui';
import { useMe } from '../../hooks/account/useMe';
import { useClaim } from '../../hooks/claims';
import { ClaimContents, ClaimHistory } from './components/ClaimContents';
import { ClaimSummary } from './components/ClaimSummary';
import { purposeOf, SendEvidence } from './components/Evidence';
import { ArrivalNotice, UnsentEvidence } from './components/NotInClaim';
import { StartAnew, WithdrawClaim } from './components/WithdrawClaim';

/** An open sheet closes once its evidence has arrived, and never turns into an appeal. */
const sheetKeyOf = ({ id, timeline }, { action }) =>
  [id, action, timeline.filter(({ type }) => type === 'evidence_added').length].join();

export function ClaimDetailScreen({ route, navigation }) {
  const { claimId, isNew } = route.params;
  const query = useClaim(claimId);
  const isTenant = useMe().id === query.data?.tenantId;
  const purpose = query.data && purposeOf(query.data);
  const openCoverage = ({ bookingId }) =>
    navigation.navigate('Coverage', { bookingId }, { pop: true });

  const footer = purpose && (
    <SendEvidence key={sheetKeyOf(query.data, purpose)} claim={query.data} purpose={purpose} />
  );
  return (
    <Screen title="Claim" onRefresh={query.refetch} footer={footer}>
      <QueryView query={query}>
        {(claim) => (
          <>
            <ArrivalNotice claim={claim} isNew={isNew} />
            <ClaimSummary claim={claim} isTenant={isTenant} />
            {isTenant && Boolean(claim.withdrawnAt) && <StartAnew claim={claim} />}
            <UnsentEvidence claim={claim} purpose={purpose} />
            <ClaimHistory claim={claim} />
            {isTenant && <ClaimContents claim={claim} />}
            <MenuCard>
              <DocumentEntry kind="claim" subject={claim} />
              <MenuRow
                icon="shield-checkmark-outline"
                title="View coverage"
                subtitle={claim.listingTitle}
                onPress={() => openCoverage(claim)}
              />
            </MenuCard>
            {claim.actions.includes('withdraw') && <WithdrawClaim claim={claim} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
