import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { coverPhotoOf, PRICE_UNIT, showPrice } from '../../../components/listings/labels';
import { PublishBlockersSheet } from '../../../components/listings/PublishBlockersSheet';
import { Photo } from '../../../components/media';
import {
  Badge,
  Button,
  Card,
  ConfirmSheet,
  Fill,
  IconButton,
  Notice,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import {
  pauseListing,
  publishIfReady,
  useDeleteListing,
} from '../../../hooks/listings/useOwnListings';
import { useOnline } from '../../../hooks/useOnline';
import { showArea } from '../../../utils/format';
import { useStyles } from '../MySpacesScreen.styles';

const STATE_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  active: { label: 'Active', tone: 'success' },
  paused: { label: 'Paused', tone: 'warning' },
};
const SUSPENDED = { label: 'Suspended', tone: 'danger' };

const titleOf = ({ title }) => title || 'Untitled space';

function explainSilence(cause) {
  if (!cause.mayHaveArrived) throw cause;
  throw new Error('No answer came, so it may already be deleted. Trying again is safe.', { cause });
}

function Summary({ listing, hasUnsavedChanges, onPress }) {
  const styles = useStyles();
  const { pricePerM2Month, currency, freeAreaM2, totalAreaM2 } = listing;
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <Row gap={12}>
        <Photo thumbnail source={coverPhotoOf(listing)} style={styles.photo} />
        <Fill gap={4}>
          <Row wrap gap={4}>
            <Badge {...(listing.suspended ? SUSPENDED : STATE_BADGES[listing.state])} />
            {hasUnsavedChanges && <Badge label="Unsaved edits" tone="accent" />}
          </Row>
          <Text variant="strong" numberOfLines={2}>
            {titleOf(listing)}
          </Text>
        </Fill>
      </Row>
      <Row wrap spread style={styles.facts}>
        {Boolean(pricePerM2Month && currency) && (
          <Text variant="small" tone="muted">{`${showPrice(listing)} ${PRICE_UNIT}`}</Text>
        )}
        {Boolean(totalAreaM2) && (
          <Text
            variant="small"
            tone="muted"
          >{`${showArea(freeAreaM2)} free of ${showArea(totalAreaM2)}`}</Text>
        )}
      </Row>
    </Touchable>
  );
}

export function SpaceCard({ listing, hasUnsavedChanges }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const [missing, setMissing] = useState([]);
  const [isDeleting, setIsDeleting] = useState(false);
  const deleting = useDeleteListing();

  const listingId = listing.id;
  const edit = (step) => navigation.navigate('ListingWizard', { listingId, step });
  // A draft may lack what the detail screen shows.
  const open = () =>
    listing.state === 'draft' ? edit() : navigation.navigate('ListingDetail', { listingId });
  const stateAction =
    listing.state === 'active'
      ? { title: 'Pause', variant: 'secondary', onPress: () => pauseListing(listingId) }
      : {
          title: 'Publish',
          onPress: async () => setMissing((await publishIfReady(listingId)).missing),
        };

  // Publishing would leave the edits behind.
  const awaitsEdits = hasUnsavedChanges && listing.state !== 'active';

  return (
    <Card label={titleOf(listing)}>
      <Summary listing={listing} hasUnsavedChanges={hasUnsavedChanges} onPress={open} />
      {listing.suspended && (
        <Notice tone="warning" message="Support suspended this space, so it can't be published." />
      )}
      <Row>
        {!listing.suspended && !awaitsEdits && (
          <Button pill guarded disabled={!isOnline} style={styles.grow} {...stateAction} />
        )}
        <Button
          pill
          variant="secondary"
          title={awaitsEdits ? 'Finish editing' : 'Edit'}
          onPress={() => edit()}
          style={styles.grow}
        />
        <IconButton
          icon="trash-outline"
          label="Delete"
          tone="danger"
          disabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      <PublishBlockersSheet missing={missing} onOpenStep={edit} onClose={() => setMissing([])} />
      <ConfirmSheet
        danger
        visible={isDeleting}
        title="Delete this listing?"
        message={`“${titleOf(listing)}” will be gone for good, and its open requests will be declined. Bookings that you have accepted carry on.`}
        confirmLabel="Delete listing"
        onConfirm={() => deleting.mutateAsync(listingId).catch(explainSilence)}
        onClose={() => setIsDeleting(false)}
      />
    </Card>
  );
}
