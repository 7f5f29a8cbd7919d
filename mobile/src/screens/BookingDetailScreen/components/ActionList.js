import { useActionControl } from '../../../components/bookings/useActionControl';
import { Fill, Icon, IconTile, MenuCard, Section, Text, Touchable } from '../../../components/ui';
import { useGuardedPress } from '../../../hooks/useGuardedPress';
import { styles } from '../BookingDetailScreen.styles';

function ActionRow({ booking, action }) {
  const { title, icon, isDestructive, reason, onPress, sheet } = useActionControl(booking, action);
  const [press] = useGuardedPress(onPress);
  const [iconTone, titleTone] = reason
    ? ['neutral', 'muted']
    : isDestructive
      ? ['danger', 'danger']
      : ['accent', 'text'];

  return (
    <>
      <Touchable
        aria-label={title}
        accessibilityHint={reason}
        disabled={Boolean(reason)}
        onPress={press}
        style={styles.actionRow}
      >
        <IconTile icon={icon} tone={iconTone} size={36} />
        <Fill>
          <Text variant="strong" tone={titleTone}>
            {title}
          </Text>
          {Boolean(reason) && (
            <Text variant="small" tone="muted">
              {reason}
            </Text>
          )}
        </Fill>
        {!reason && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Touchable>
      {sheet}
    </>
  );
}

export function ActionList({ booking, actions }) {
  if (actions.length === 0) return null;
  const isOpen = (action) => booking.actions.includes(action);
  return (
    <Section title="Manage">
      <MenuCard>
        {[...actions.filter(isOpen), ...actions.filter((action) => !isOpen(action))].map(
          (action) => (
            <ActionRow key={action} booking={booking} action={action} />
          ),
        )}
      </MenuCard>
    </Section>
  );
}
