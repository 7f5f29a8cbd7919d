import { FieldError, TextField } from '../../../components/form';
import { hasStreetMap, Pin, PlaceMap } from '../../../components/map';
import { Button, Row } from '../../../components/ui';
import { pinByHand } from '../../../hooks/listings/draftPin';
import { useStyles } from '../ListingWizardScreen.styles';
import { PinNotice } from './PinNotice';

const VIEW_KM = 1;
const INSETS = { top: 16, bottom: 16, side: 16 };

export function AddressStep({
  draft,
  errors,
  change,
  pinStatus,
  pinFinder: { byAddress, byDevice },
}) {
  const styles = useStyles();
  // With no streets to go by, a tap can adjust an exact pin but not make one.
  const isTapExact = hasStreetMap || !draft.isPinApproximate;

  function editAddress(address) {
    byAddress.reset();
    change({ address, isPinConfirmed: false });
  }

  function find() {
    byDevice.reset();
    byAddress.mutate(draft);
  }

  function locate() {
    byAddress.reset();
    byDevice.mutate();
  }

  return (
    <>
      <TextField
        label="Address"
        placeholder="Street, number and town"
        hint="Hidden until you accept a booking."
        autoComplete="street-address"
        enterKeyHint="search"
        value={draft.address}
        error={byAddress.error ?? errors.address}
        onChangeText={editAddress}
        onSubmitEditing={find}
      />
      <Row wrap>
        <Button
          pill
          variant="secondary"
          icon="search"
          title="Find address"
          busy={byAddress.isPending}
          onPress={find}
          style={styles.grow}
        />
        <Button
          pill
          variant="secondary"
          icon="navigate-outline"
          title="Use my position"
          busy={byDevice.isPending}
          onPress={locate}
          style={styles.grow}
        />
      </Row>
      <FieldError
        error={byDevice.error ?? (draft.pin || errors.address ? undefined : errors.lat)}
      />
      {draft.pin && (
        <>
          <PlaceMap
            label="Map. Press it to move the pin"
            centre={draft.mapCentre}
            viewKm={VIEW_KM}
            insets={INSETS}
            markers={[{ id: 'pin', point: draft.pin, isRaised: true, content: <Pin /> }]}
            onPress={(pin) => change(pinByHand(pin, { isExact: isTapExact }))}
            fallback={null}
            style={styles.map}
          />
          <PinNotice status={pinStatus} draft={draft} error={errors.lat} change={change} />
        </>
      )}
    </>
  );
}
