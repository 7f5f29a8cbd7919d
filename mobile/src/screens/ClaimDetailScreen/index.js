import { isUndecided } from '@storage/rules';
import { QueryView } from '../../components/data';
import { Screen } from '../../components/layout';
import { MenuCard, MenuRow, Notice } from '../../components/ui';
import { useMe } from '../../hooks/account/useMe';
import { useClaim } from '../../hooks/claims';
import { AddEvidence } from './components/AddEvidence';
import { ClaimContents } from './components/ClaimContents';
import { ClaimHistory } from './components/ClaimHistory';
import { ClaimSummary } from './components/ClaimSummary';
import { WithdrawClaim } from './components/WithdrawClaim';

const ARRIVAL_NOTICES = {
  filed: { tone: 'success', title: 'Your claim is filed' },
  filed_before_edit: {
    tone: 'warning',
    title: 'Your claim had already arrived',
    message:
      'It is filed as you first sent it, without your later changes. New words and photos are waiting under Add evidence. To change anything else, withdraw it and file again.',
  },
};

export function ClaimDetailScreen({ route, navigation }) {
  const { claimId, arrival } = route.params;
  const query = useClaim(claimId);
  const isTenant = useMe().id === query.data?.tenantId;
  const canChange = isTenant && isUndecided(query.data);
  const openCoverage = ({ bookingId }) =>
    navigation.navigate('Coverage', { bookingId }, { pop: true });

  return (
    <Screen
      title="Claim"
      onRefresh={query.refetch}
      footer={canChange && <AddEvidence key={claimId} claimId={claimId} />}
    >
      <QueryView query={query}>
        {(claim) => (
          <>
            {arrival && claim.status === 'open' && <Notice {...ARRIVAL_NOTICES[arrival]} />}
            <ClaimSummary claim={claim} isTenant={isTenant} />
            <ClaimHistory claim={claim} />
            {isTenant && <ClaimContents claim={claim} />}
            <MenuCard>
              <MenuRow
                icon="shield-checkmark"
                title="View coverage"
                subtitle={claim.listingTitle}
                onPress={() => openCoverage(claim)}
              />
            </MenuCard>
            {canChange && <WithdrawClaim claim={claim} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
