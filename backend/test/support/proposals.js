// Steps for changing the booking of a Deal.
import { bodyOf } from './client';

/** → the proposal. */
export const propose = async (deal, role, changes) =>
  (await deal.act(role, 'proposals', changes)).proposal;

/** → the request. `verb` is accept, decline or withdraw. */
export const answer = (deal, role, { id }, verb) =>
  deal[role].post(deal.path(`proposals/${id}/${verb}`));

/** The tenant proposes and the host accepts. → the booking as the host sees it. */
export const agree = async (deal, changes) =>
  bodyOf(answer(deal, 'host', await propose(deal, 'tenant', changes), 'accept'));
