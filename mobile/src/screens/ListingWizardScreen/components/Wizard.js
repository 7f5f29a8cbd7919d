import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Screen } from '../../../components/layout';
import { PublishBlockersSheet } from '../../../components/listings/PublishBlockersSheet';
import { ConfirmSheet, StepProgress, Text } from '../../../components/ui';
import { STEP_NAMES } from '../../../hooks/listings/listingDraft';
import { useListingWizard } from '../../../hooks/listings/useListingWizard';
import { publishIfReady } from '../../../hooks/listings/useOwnListings';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { showToast } from '../../../device/toast';
import { AccessStep } from './AccessStep';
import { AddressStep } from './AddressStep';
import { BasicsStep } from './BasicsStep';
import { MediaStep } from './MediaStep';
import { PriceStep } from './PriceStep';
import { WizardFooter } from './WizardFooter';

const PAGES = [
  { question: 'What are you renting out?', Step: BasicsStep },
  { question: 'Where is it?', Step: AddressStep, bottomField: 'lat' },
  { question: 'How big is it, and how much?', Step: PriceStep, bottomField: 'pricePerM2Month' },
  { question: 'What does it offer, and when?', Step: AccessStep, bottomField: 'accessHours' },
  { question: 'What does it look like?', Step: MediaStep },
];

export function Wizard({ listing, firstStep }) {
  const navigation = useNavigation();
  const wizard = useListingWizard(listing, firstStep);
  const scrollRef = useRef();
  const [missing, setMissing] = useState([]);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { question, Step, bottomField } = PAGES[wizard.step];
  const hasBottomError = Boolean(wizard.errors[bottomField]);
  const asksAboutPin =
    Step === AddressStep && ['unconfirmed', 'elsewhere'].includes(wizard.pinStatus);
  useAndroidBack(wizard.step > 0 && (() => wizard.goTo(wizard.step - 1)));

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [wizard.step]);

  // On a small phone these are out of sight, and Continue would seem to do nothing.
  useEffect(() => {
    if (hasBottomError) scrollRef.current?.scrollToEnd();
  }, [hasBottomError]);
  useEffect(() => {
    if (asksAboutPin) scrollRef.current?.scrollToEnd();
  }, [asksAboutPin]);

  function leave(toast) {
    if (navigation.isFocused()) navigation.goBack();
    showToast(toast);
  }

  async function save() {
    const saved = await wizard.save();
    if (saved) leave(saved.state === 'draft' ? 'Draft saved' : 'Changes saved');
  }

  async function publish() {
    const saved = await wizard.save();
    if (!saved) return;
    // From here on this is an edit, so that a second try makes no second listing.
    navigation.setParams({ listingId: saved.id });
    const result = await publishIfReady(saved.id);
    if (result.missing.length > 0) setMissing(result.missing);
    else leave('Your space is published');
  }

  function discard() {
    wizard.discard();
    navigation.goBack();
  }

  return (
    <Screen
      modal
      title={listing ? 'Edit listing' : 'New listing'}
      scrollRef={scrollRef}
      footer={
        <WizardFooter
          wizard={wizard}
          listing={listing}
          onSave={save}
          onPublish={publish}
          onDiscard={() => setIsDiscarding(true)}
        />
      }
    >
      <StepProgress steps={STEP_NAMES} current={wizard.step} />
      <Text role="heading" aria-level={2} variant="figure">
        {question}
      </Text>
      <Step {...wizard} />
      <PublishBlockersSheet
        missing={missing}
        onOpenStep={wizard.goTo}
        onClose={() => setMissing([])}
      />
      <ConfirmSheet
        danger
        visible={isDiscarding}
        title="Discard your changes?"
        message="If you close the form instead, they stay on this device for later."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discard}
        onClose={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
