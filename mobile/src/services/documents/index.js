import { fetchClaimFile, fetchProofOfCover, fetchStatement } from '../../api/claims';
import { handOverPage } from './handOver';

export { copyText, HAND_OVER_LABEL } from './handOver';

export const DOCUMENTS = {
  statement: { title: 'Statement', fetchPage: fetchStatement },
  cover: { title: 'Proof of cover', fetchPage: fetchProofOfCover },
  claim: { title: 'Claim file', fetchPage: fetchClaimFile },
};

/** Shares a booking's or a claim's document as a PDF. A browser prints it. */
export async function shareDocument(kind, { id, reference }) {
  const { title, fetchPage } = DOCUMENTS[kind];
  await handOverPage(await fetchPage(id), `${title} ${reference}`);
}
