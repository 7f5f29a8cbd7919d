// Each query finds the ids that break one invariant. They restate the rules in SQL on purpose:
// an audit that shared the product's arithmetic could not catch it going wrong.
import { CLAIM_INVARIANTS } from './claim-invariants';
import { MONEY_INVARIANTS } from './money-invariants';
import { STAY_INVARIANTS } from './stay-invariants';

export { UNANSWERED_TRANSFERS } from './money-invariants';

export const INVARIANTS = { ...STAY_INVARIANTS, ...MONEY_INVARIANTS, ...CLAIM_INVARIANTS };
