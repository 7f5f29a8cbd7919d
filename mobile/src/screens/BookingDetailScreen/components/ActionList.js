import { useActionControl } from '../../../components/bookings/ActionButtons';
import { otherActionsOf } from '../../../components/bookings/actions';
import { Fill, Icon, MenuCard, Section, Text, Touchable } from '../../../components/ui';
import { useGuardedPress } from '../../../hooks/useGuardedPress';
import { styles } from '../BookingDetailScreen.styles';

function ActionRow({ action }) {
  const { title, icon, tone, reason, onPress } = useActionControl(action);
  const [press] = useGuardedPress(onPress);
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={reason}
      disabled={Boolean(reason)}
      onPress={press}
      style={styles.row}
    >
      <Icon name={icon} tone={reason ? 'muted' : (tone ?? 'accent')} />
      <Fill gap={0}>
        <Text variant="label" tone={reason ? 'muted' : tone}>
          {title}
        </Text>
        {Boolean(reason) && (
          <Text variant="caption" tone="muted">
            {reason}
          </Text>
        )}
      </Fill>
      {!reason && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}

export function ActionList({ booking }) {
  const { open, blocked } = otherActionsOf(booking);
  if (open.length + blocked.length === 0) return null;
  return (
    <Section title="Manage">
      <MenuCard>
        {[...open, ...blocked].map((action) => (
          <ActionRow key={action} action={action} />
        ))}
      </MenuCard>
    </Section>
  );
}
