import { ANSWER_DAYS } from '@storage/rules';

/** The claims that wait for support, by kind, as SQL for (id, since). $1 is the time now. */
export const CLAIM_QUEUE = {
  claim_to_decide: `
    SELECT id, CASE WHEN "underAppeal" THEN "appealedAt" ELSE "createdAt" END AS since FROM "Claim"
    WHERE (status IN ('open', 'reviewing') OR "underAppeal")
      AND ("askedAt" IS NULL OR "askedAt" <= $1::timestamptz - interval '${ANSWER_DAYS} days')`,
  claim_to_pay: `SELECT id, "decidedAt" AS since FROM "Claim" WHERE "approvedAmount" > "paidAmount"`,
};
