import { ROLES, RUNNING_STATES } from '@storage/rules';
import * as is from '../../http/replies';

const role = is.oneOf(ROLES);
const termFields = { startDate: is.date, endDate: is.orNull(is.date), areaM2: is.number };

/** A proposal, and each timeline entry about it, has just the ones that it changes. */
export const changeFields = { ...termFields, visitAt: is.orNull(is.instant) };

const sums = { amount: is.amount, hostPayout: is.amount };

const Outlook = is.defineReply('Outlook', {
  ...changeFields,
  state: is.oneOf(RUNNING_STATES),
  monthlyPrice: is.amount,
  hostPayout: is.amount,
  payments: is.listOf(is.shape({ date: is.date, ...sums })),
  total: is.orNull(is.shape(sums)),
});

const preview = is.shape({
  changed: is.listOf(is.oneOf(Object.keys(changeFields))),
  priceFrom: is.orNull(is.date),
  before: Outlook,
  after: Outlook,
});

export const agreementFields = {
  terms: is.listOf(
    is.shape({
      id: is.id,
      ...termFields,
      proposedBy: role,
      acceptedBy: { ...is.orNull(role), description: 'Null for notice' },
      effectiveAt: is.instant,
    }),
  ),
  proposal: is.orNull(
    is.shape(
      {
        id: is.id,
        proposedBy: role,
        note: is.orNull(is.text),
        createdAt: is.instant,
        expiresAt: is.instant,
        preview,
      },
      changeFields,
    ),
  ),
  changeBlocker: {
    ...is.orNull(is.shape({ code: is.text, message: is.text })),
    description: 'Why only a visit can be agreed now',
  },
  visitAt: is.orNull(is.instant),
  visitNote: is.orNull(is.text),
};
