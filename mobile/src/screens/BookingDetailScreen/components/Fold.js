import { useState } from 'react';
import { Column, Fill, Icon, Text, Touchable } from '../../../components/ui';
import { styles } from '../BookingDetailScreen.styles';

/** A row that opens on what is rarely needed. `isWanted` opens it until the user decides. */
export function Fold({ icon, title, isWanted = false, children }) {
  const [choice, setChoice] = useState();
  const isOpen = choice ?? isWanted;
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setChoice(!isOpen)}
        style={styles.row}
      >
        <Icon name={icon} tone="muted" />
        <Fill>
          <Text variant="label">{title}</Text>
        </Fill>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
      {isOpen && (
        <Column role="group" aria-label={title} style={styles.foldBody}>
          {children}
        </Column>
      )}
    </>
  );
}
