import { useWindowDimensions } from 'react-native';
import { Column, Fill, IconTile, Row, Text } from '../../../components/ui';
import { useStyles } from '../WelcomeScreen.styles';
import { Street } from './Street';

const PROMISES = [
  {
    icon: 'pricetag',
    title: 'Save up to 60%',
    line: 'Pay only for the m² you use, for less than self-storage.',
  },
  {
    icon: 'shield-checkmark',
    title: 'Insured while stored',
    line: 'See what is covered before you book.',
  },
  {
    icon: 'people',
    title: 'A sharing community',
    line: 'Neighbours with checked IDs, who rate each other.',
  },
];

export function Pitch() {
  const styles = useStyles();
  // On a small phone the picture would push the buttons off the screen.
  const { width, height } = useWindowDimensions();
  const hasRoom = width >= 370 && height >= 740;
  return (
    <Column gap={20} style={styles.pitch}>
      {hasRoom && <Street />}
      <Text variant="title" style={styles.headline}>
        Your neighbours have room to spare
      </Text>
      <Column gap={14}>
        {PROMISES.map(({ icon, title, line }) => (
          <Row key={title} gap={14}>
            <IconTile icon={icon} />
            <Fill>
              <Text variant="strong">{title}</Text>
              <Text variant="small" tone="muted">
                {line}
              </Text>
            </Fill>
          </Row>
        ))}
      </Column>
    </Column>
  );
}
