import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBookingAction } from '../../hooks/bookings';
import { useOfflineReason } from '../../hooks/useOnline';
import { Button, Column, Row, Text } from '../ui';
import { ACTIONS } from './actions';

const ActionsContext = createContext();

/** Holds the open sheet, so that it stays when a live update takes its button away. */
export function BookingActions({ booking, children }) {
  const isFocused = useIsFocused();
  const [opened, setOpened] = useState(null);
  const openSheet = (action, props) => setOpened({ Sheet: ACTIONS[action].Sheet, props });
  return (
    <ActionsContext value={{ booking, openSheet }}>
      {children}
      {/* A sheet steps aside for a screen that it opens, and is back afterwards. */}
      {opened && booking && isFocused && (
        <opened.Sheet
          {...opened.props}
          booking={booking}
          onSwitch={openSheet}
          onClose={() => setOpened(null)}
        />
      )}
    </ActionsContext>
  );
}

/** What a button for `action` needs: its look, why it is unavailable, and its press. */
export function useActionControl(action, sheetProps) {
  const { booking, openSheet } = useContext(ActionsContext);
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const { mutateAsync: send } = useBookingAction(booking.id, action);
  const { title, icon, tone, worksOffline, Sheet, press } = ACTIONS[action];
  return {
    title: title(booking),
    icon,
    tone,
    reason: booking.blockedActions[action]?.message ?? (worksOffline ? undefined : offlineReason),
    onPress: () => (Sheet ? openSheet(action, sheetProps) : press({ booking, navigation, send })),
  };
}

export function ActionButton({ action, sheetProps, ...look }) {
  const { title, reason, onPress } = useActionControl(action, sheetProps);
  return <Button title={title} disabledReason={reason} onPress={onPress} {...look} />;
}

export function AnswerButtons() {
  const decline = useActionControl('decline');
  const accept = useActionControl('accept');
  const propsOf = ({ title, reason, onPress }) => ({ title, onPress, disabled: Boolean(reason) });
  return (
    <Column gap={8}>
      <Row gap={12}>
        <Button pill variant="danger" style={styles.half} {...propsOf(decline)} />
        <Button pill style={styles.half} {...propsOf(accept)} />
      </Row>
      {Boolean(accept.reason) && (
        <Text center variant="caption" tone="muted">
          {accept.reason}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
