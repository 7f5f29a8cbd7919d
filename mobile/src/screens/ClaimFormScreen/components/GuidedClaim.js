import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { EmptyState, Loading } from '../../../components/data';
import { explainNoClaim } from '../../../components/insurance/coverageWords';
import { Screen } from '../../../components/layout';
import { StepProgress } from '../../../components/ui';
import { showToast } from '../../../device/toast';
import { useClaimDraft, useClaimFiling } from '../../../hooks/claims';
import { claimDrafts, isDraftStarted, newLine } from '../../../services/drafts/claimDrafts';
import { FORM_TITLE, stepOf, STEPS } from '../steps';
import { useClaimSteps } from '../useClaimSteps';
import { AmountStep } from './AmountStep';
import { IncidentStep } from './IncidentStep';
import { ItemsStep } from './ItemsStep';
import { DiscardDraft, KeptDraft } from './KeptDraft';
import { PhotosStep } from './PhotosStep';
import { ReviewStep } from './ReviewStep';
import { SimilarClaimSheet } from './SimilarClaimSheet';
import { StepFooter } from './StepFooter';
import { StepQuestion } from './StepQuestion';

const STEP_BODIES = [IncidentStep, ItemsStep, AmountStep, PhotosStep, ReviewStep];
const STEP_NAMES = STEPS.map(({ name }) => name);

function usePreselectedItem({ booking: { id: bookingId }, items }, itemId) {
  const [item] = useState(() => items.find(({ id }) => id === itemId));
  useEffect(() => {
    if (!itemId) return;
    const draft = claimDrafts.find(bookingId);
    const earlier = isDraftStarted(draft) ? draft.lines : [];
    if (earlier.some((line) => line.itemId === itemId)) return;
    // The amount was settled without this item, so the tenant gets to see it again.
    const step = Math.min(draft?.step ?? 0, stepOf('amount'));
    claimDrafts.edit(bookingId, { lines: [...earlier, newLine({ ...item, id: itemId })], step });
  }, [bookingId, itemId, item]);
}

/** The filed claim takes the form's place, as soon as no other screen lies over it. */
function useHandOverToClaim() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [claim, setClaim] = useState(null);
  useEffect(() => {
    if (claim && isFocused) navigation.replace('ClaimDetail', { claimId: claim.id, isNew: true });
  }, [claim, isFocused, navigation]);
  return [Boolean(claim), setClaim];
}

export function GuidedClaim({ booking, itemId }) {
  const navigation = useNavigation();
  const scrollRef = useRef();
  const [isFiled, onFiled] = useHandOverToClaim();
  const form = useClaimDraft(booking);
  const filing = useClaimFiling(form, onFiled);
  const steps = useClaimSteps(form, filing);
  usePreselectedItem(form, itemId);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [steps.step]);

  const hasDraft = isDraftStarted(form.draft);
  // An unanswered claim may itself be what has used up the coverage.
  const obstacle = !isFiled && !form.draft.isUnanswered && explainNoClaim(booking, form.now);
  if (obstacle && hasDraft) {
    return <KeptDraft bookingId={booking.id} currency={booking.currency} obstacle={obstacle} />;
  }
  if (obstacle || isFiled) {
    return (
      <Screen modal title={FORM_TITLE}>
        {isFiled ? <Loading /> : <EmptyState icon="shield-outline" tone="warning" {...obstacle} />}
      </Screen>
    );
  }

  const isEditing = hasDraft && !filing.isSending;
  function close() {
    if (isEditing) showToast('Draft saved on this device');
    navigation.goBack();
  }

  const StepBody = STEP_BODIES[steps.step];
  return (
    <Screen
      modal
      title={FORM_TITLE}
      action={isEditing && <DiscardDraft bookingId={booking.id} draft={form.draft} />}
      onBack={close}
      scrollRef={scrollRef}
      footer={<StepFooter form={form} steps={steps} filing={filing} />}
    >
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
