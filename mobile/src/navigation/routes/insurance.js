import { useUnansweredClaims } from '../../hooks/claims';
import { ClaimDetailScreen } from '../../screens/ClaimDetailScreen';
import { ClaimFormScreen } from '../../screens/ClaimFormScreen';
import { ClaimsScreen } from '../../screens/ClaimsScreen';
import { CoverageScreen } from '../../screens/CoverageScreen';

export const screens = [
  { name: 'Coverage', component: CoverageScreen },
  { name: 'ClaimForm', component: ClaimFormScreen, modal: true },
  { name: 'Claims', component: ClaimsScreen },
  { name: 'ClaimDetail', component: ClaimDetailScreen },
];

export const effects = [useUnansweredClaims];
