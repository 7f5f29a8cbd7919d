import { Linking, StyleSheet } from 'react-native';
import { useConfig } from '../../hooks/account/useConfig';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { Column, Row, Text, Touchable } from '../ui';

function Link({ title, url }) {
  const [open] = useGuardedPress(() => Linking.openURL(url));
  return (
    <Touchable role="link" onPress={open} style={styles.link}>
      <Text variant="small" tone="accent" style={styles.words}>
        {title}
      </Text>
    </Touchable>
  );
}

/** `links` is title → address. Those with no address are left out. */
function SmallPrint({ lead, links }) {
  const shown = Object.entries(links).filter(([, url]) => url);
  if (!lead && shown.length === 0) return null;
  return (
    <Column gap={0}>
      {Boolean(lead) && (
        <Text center variant="small" tone="muted">
          {lead}
        </Text>
      )}
      <Row wrap gap={0} style={styles.links}>
        {shown.map(([title, url]) => (
          <Link key={title} title={title} url={url} />
        ))}
      </Row>
    </Column>
  );
}

export function OperatorLinks() {
  const { name, termsUrl, privacyUrl, policyUrl } = useConfig().operator ?? {};
  const links = { Terms: termsUrl, Privacy: privacyUrl, 'Insurance policy': policyUrl };
  return <SmallPrint lead={name && `Operated by ${name}`} links={links} />;
}

/** The licences of the place data ask for these. */
export function DataCredits() {
  const { usesNominatim } = useConfig();
  const links = {
    'GeoNames (CC BY 4.0)': 'https://www.geonames.org',
    '© OpenStreetMap contributors': usesNominatim && 'https://www.openstreetmap.org/copyright',
  };
  return <SmallPrint lead="Place data from" links={links} />;
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: 8 },
  words: { textDecorationLine: 'underline' },
});
