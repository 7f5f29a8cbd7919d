import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Loading } from '../../../components/data';
import { explainNoClaim } from '../../../components/insurance/coverageWords';
import { Screen } from '../../../components/layout';
import { StepProgress } from '../../../components/ui';
import { useClaimDraft, useClaimFiling } from '../../../hooks/claims';
import { showToast } from '../../../device/toast';
import { claimDrafts, isDraftStarted } from '../../../services/drafts/claimDrafts';
import { FORM_TITLE, stepOf, STEPS } from '../steps';
import { useClaimSteps } from '../useClaimSteps';
import { AmountStep } from './AmountStep';
import { DiscardDraft } from './DiscardDraft';
import { IncidentStep } from './IncidentStep';
import { ItemsStep } from './ItemsStep';
import { NoClaimPossible } from './NoClaimPossible';
import { PhotosStep } from './PhotosStep';
import { ReviewStep } from './ReviewStep';
import { SimilarClaimSheet } from './SimilarClaimSheet';
import { StepFooter } from './StepFooter';
import { StepQuestion } from './StepQuestion';

const STEP_BODIES = [IncidentStep, ItemsStep, AmountStep, PhotosStep, ReviewStep];
const STEP_NAMES = STEPS.map(({ name }) => name);

function usePreselectedItem(bookingId, itemId) {
  useEffect(() => {
    if (!itemId) return;
    const draft = claimDrafts.find(bookingId);
    const earlierIds = isDraftStarted(draft) ? draft.itemIds : [];
    if (earlierIds.includes(itemId)) return;
    // The amount was settled without this item, so the tenant gets to see it again.
    const step = Math.min(draft?.step ?? 0, stepOf('amount'));
    claimDrafts.edit(bookingId, { itemIds: [...earlierIds, itemId], step });
  }, [bookingId, itemId]);
}

export function GuidedClaim({ booking, itemId }) {
  const navigation = useNavigation();
  const scrollRef = useRef();
  const [isFiled, setIsFiled] = useState(false);
  const form = useClaimDraft(booking);
  const filing = useClaimFiling(form, (claim, { wasEdited }) => {
    setIsFiled(true);
    const arrival = wasEdited ? 'filed_before_edit' : 'filed';
    if (navigation.isFocused()) navigation.replace('ClaimDetail', { claimId: claim.id, arrival });
  });
  const steps = useClaimSteps(form, filing);
  usePreselectedItem(booking.id, itemId);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [steps.step]);

  const hasDraft = isDraftStarted(form.draft);
  const frame = {
    modal: true,
    title: FORM_TITLE,
    action: hasDraft && !filing.isSending && <DiscardDraft form={form} />,
    onBack: () => {
      if (hasDraft && !filing.isSending) showToast('Draft saved on this device');
      navigation.goBack();
    },
  };

  // An unanswered claim may itself be what has used up the coverage.
  const obstacle = !form.draft.isUnanswered && explainNoClaim(booking, form.now);
  if (isFiled || obstacle) {
    return (
      <Screen {...frame}>
        {isFiled ? (
          <Loading />
        ) : (
          <NoClaimPossible bookingId={booking.id} hasDraft={hasDraft} {...obstacle} />
        )}
      </Screen>
    );
  }

  const StepBody = STEP_BODIES[steps.step];
  const footer = <StepFooter form={form} steps={steps} filing={filing} />;
  return (
    <Screen {...frame} scrollRef={scrollRef} footer={footer}>
      <StepProgress steps={STEP_NAMES} current={steps.step} />
      <StepQuestion key={steps.step} {...STEPS[steps.step]} />
      <StepBody form={form} steps={steps} filing={filing} />
      {filing.similar && (
        <SimilarClaimSheet
          similar={filing.similar}
          onConfirm={() => steps.send({ allowSimilar: true })}
          onClose={filing.dismiss}
        />
      )}
    </Screen>
  );
}
