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

export function ClaimDetailScreen({ route, navigation }) {
  const { claimId, isNew } = route.params;
  const query = useClaim(claimId);
  const isTenant = useMe().id === query.data?.tenantId;
  const purpose = query.data && purposeOf(query.data);
  const openCoverage = ({ bookingId }) =>
    navigation.navigate('Coverage', { bookingId }, { pop: true });

  // The key closes an open evidence sheet on a decision, so that it never turns into an appeal.
  const footer = purpose && (
    <SendEvidence key={`${claimId} ${purpose.action}`} claim={query.data} purpose={purpose} />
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
