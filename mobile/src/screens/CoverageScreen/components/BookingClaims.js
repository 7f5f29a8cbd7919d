import { useNavigation } from '@react-navigation/native';
import { ClaimCard } from '../../../components/insurance/ClaimCard';
import { Button, Notice, Section } from '../../../components/ui';
import { useClaims } from '../../../hooks/claims';

const SHOWN = 2;

export function BookingClaims({ bookingId }) {
  const navigation = useNavigation();
  const { items, isLoadingError, refetch } = useClaims({ bookingId });
  if (isLoadingError) {
    const retry = { title: 'Try again', onPress: () => refetch() };
    return <Notice tone="warning" message="This booking's claims didn't load." action={retry} />;
  }
  if (items.length === 0) return null;

  const seeAll = items.length > SHOWN && (
    <Button
      pill
      variant="ghost"
      title="See all"
      onPress={() => navigation.navigate('Claims', { bookingId })}
    />
  );
  return (
    <Section title="Claims" action={seeAll}>
      {items.slice(0, SHOWN).map((claim) => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
    </Section>
  );
}
