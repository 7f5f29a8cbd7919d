import * as is from '../../http/replies';

export const AuditReport = is.shape({
  ok: is.flag,
  checks: is.listOf(is.shape({ invariant: is.text, brokenBy: is.listOf(is.id) })),
  unansweredTransfers: is.count,
});
