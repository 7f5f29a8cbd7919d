/** The tenant's latest check event of this kind, if any. */
export const lastSubmission = ({ checkEvents }, kind) =>
  checkEvents.filter((event) => event.kind === kind && event.actor === 'tenant').pop();

export const submittedItemsById = (booking, kind) =>
  new Map(lastSubmission(booking, kind)?.items.map((item) => [item.id, item]));
