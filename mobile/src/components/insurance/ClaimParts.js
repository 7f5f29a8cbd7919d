// The parts of a claim that its form, its draft and its own screen all show.
import { CLAIM_FLAGS, totalValue } from '@storage/rules';
import { StyleSheet } from 'react-native';
import { describeLoss } from '../../hooks/claims';
import { radii } from '../../theme';
import { showDate, showMoney } from '../../utils/format';
import { DocumentList, Photo, PhotoStrip } from '../media';
import { Column, Fill, Icon, Row, Text, ValueRow } from '../ui';
import { causeLabel } from './claimWords';

export function describeItemWorth(item, currency) {
  const total = showMoney(totalValue([item]), currency);
  return item.quantity > 1
    ? `${item.quantity} × ${showMoney(item.value, currency)} = ${total}`
    : total;
}

/** A stored thing with its check-in photo. `children` go at the end of the row. */
export function ThingRow({ photo, name, detail, remark, children }) {
  return (
    <Row gap={12}>
      <Photo thumbnail source={photo} icon="cube-outline" style={styles.photo} />
      <Fill>
        <Text variant="strong">{name}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="neutral">
            {detail}
          </Text>
        )}
        {Boolean(remark) && (
          <Text variant="caption" tone="neutral">
            {remark}
          </Text>
        )}
      </Fill>
      {children}
    </Row>
  );
}

/** What support will look at. `advise` adds what would help, while something still can. */
export function ClaimFlags({ flags = [], advise = true }) {
  return flags.map((name) => (
    <Row key={name} accessible role="status" align="flex-start">
      <Icon name="flag" size={16} tone="warning" style={styles.flag} />
      <Fill gap={0}>
        <Text variant="label" tone="warning">
          {CLAIM_FLAGS[name].label}
        </Text>
        {advise && (
          <Text variant="small" tone="neutral">
            {`${CLAIM_FLAGS[name].help}.`}
          </Text>
        )}
      </Fill>
    </Row>
  ));
}

/** Unless the claim `isItemised`, its lines only name items. */
export function ClaimLines({ lines, isItemised, currency, advise }) {
  const detailOf = (line) =>
    [describeLoss(line), line.amount && showMoney(line.amount, currency)]
      .filter(Boolean)
      .join(' · ');
  return lines.map((line, index) => (
    <Column key={index} gap={8} style={styles.line}>
      <ThingRow
        photo={line.checkInPhotoUrls[0]}
        name={line.name || 'An item'}
        detail={isItemised ? detailOf(line) : line.item && describeItemWorth(line.item, currency)}
      />
      <ClaimFlags flags={line.flags} advise={advise} />
    </Column>
  ));
}

export function IncidentFacts({ claim: { incidentDate, cause, policeReference, description } }) {
  return (
    <>
      {Boolean(incidentDate) && <ValueRow label="Date" value={showDate(incidentDate)} />}
      {Boolean(cause) && <ValueRow label="Cause" value={causeLabel(cause)} />}
      {Boolean(policeReference) && <ValueRow label="Police reference" value={policeReference} />}
      {Boolean(description) && <Text selectable>{description}</Text>}
    </>
  );
}

export function ClaimFiles({ photos = [], documents = [], names, label, size }) {
  return (
    <>
      <PhotoStrip sources={photos} label={label} size={size} />
      <DocumentList sources={documents} names={names} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: radii.control },
  line: { paddingBottom: 4 },
  flag: { marginTop: 2 },
});
