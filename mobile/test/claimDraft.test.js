import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { readDraft, shrinkToFit } from '../src/hooks/claims/draftClaim';
import { useClaimDrafts } from '../src/services/drafts/claimDrafts';

const CHAIRS = { id: 'chairs', name: 'Chair', quantity: 4, value: 20_000 };
const RELEASED_DRAFT = {
  key: 'the-key',
  step: 4,
  cause: 'water',
  incidentDate: '2027-03-08',
  description: 'Water came in through the roof.',
  policeReference: '',
  itemIds: ['chairs'],
  amountText: '650',
  photos: ['photo'],
  hasReviewed: true,
  remainingSeen: 500_000,
  sentPhotoUrls: ['/media/photo.jpg'],
  sentAmount: 65_000,
  isUnanswered: true,
};

test('the drafts of the first release open whole, with their keys', async () => {
  const state = {
    claims: { typed: RELEASED_DRAFT, suggested: { ...RELEASED_DRAFT, amountText: null } },
    evidence: { claim: { note: 'A quote', photos: ['quote'] } },
  };
  await AsyncStorage.setItem('storage.claimDrafts', JSON.stringify({ state, version: 0 }));
  await useClaimDrafts.persist.rehydrate();

  const { claims, evidence } = useClaimDrafts.getState();
  const claimOf = (draft) => readDraft(draft, { items: [CHAIRS], currency: 'EUR' }).claim;
  const { itemIds, sentPhotoUrls, ...unchanged } = RELEASED_DRAFT;
  expect(claims.typed).toMatchObject(unchanged);
  expect(claimOf(claims.typed)).toMatchObject({ amount: 65_000, itemIds });
  expect(claimOf(claims.suggested)).toMatchObject({
    amount: 80_000,
    lines: [{ itemId: 'chairs', quantity: 4, loss: 'lost', amount: 80_000 }],
  });
  expect(evidence.claim).toMatchObject({ ...state.evidence.claim, key: expect.any(String) });
});

test('trimmed lines add up exactly, and none rises or reaches zero', () => {
  const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
  const amount = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 2e9 }));
  const cases = fc
    .array(amount, { minLength: 1, maxLength: 200, size: 'max' })
    .chain((amounts) =>
      fc.tuple(
        fc.constant(amounts),
        fc.integer({ min: amounts.length, max: Math.min(sum(amounts), 5e7) }),
      ),
    );
  fc.assert(
    fc.property(cases, ([amounts, total]) => {
      const trimmed = shrinkToFit(amounts, total);
      expect(sum(trimmed)).toBe(total);
      expect(trimmed.filter((each, index) => each < 1 || each > amounts[index])).toEqual([]);
    }),
  );
});
