import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/account/useMe';
import { stepOf, WIZARD_STEPS } from '../../hooks/listings/listingDraft';
import { MenuCard, MenuRow, Sheet, Text } from '../ui';

const ID_HINTS = {
  pending: 'Your check is being reviewed',
  failed: 'Your last check failed. Try again',
};

/** Lists what a listing is `missing`, and leads to each. Closed while `missing` is empty. */
export function PublishBlockersSheet({ missing, onOpenStep, onClose }) {
  const navigation = useNavigation();
  const { idStatus } = useMe();

  const hostNeeds = {
    idStatus: {
      icon: 'id-card-outline',
      subtitle: ID_HINTS[idStatus] ?? 'Tenants store only with verified hosts',
      open: () => navigation.navigate('Verification'),
    },
    payoutReady: {
      icon: 'wallet-outline',
      subtitle: 'So that we can pay you',
      open: () => navigation.navigate('PayoutAccount'),
    },
  };
  const listingNeed = (step) => ({
    icon: 'create-outline',
    subtitle: `Step ${step + 1} · ${WIZARD_STEPS[step].name}`,
    open: () => onOpenStep(step),
  });

  function renderRow({ field, message }) {
    const { open, ...look } = hostNeeds[field] ?? listingNeed(stepOf(field));
    function press() {
      onClose();
      open();
    }
    return <MenuRow key={field} title={message} onPress={press} {...look} />;
  }

  return (
    <Sheet visible={missing.length > 0} title="Not ready to publish" onClose={onClose}>
      <Text tone="neutral">Your listing is saved. Do this, then tap Publish again:</Text>
      <MenuCard>{missing.map(renderRow)}</MenuCard>
    </Sheet>
  );
}
