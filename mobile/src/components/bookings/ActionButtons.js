import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '../ui';
import { useActionControl } from './useActionControl';

/** Give it `key={action}`, so that an open sheet never turns into another action's. */
export function ActionButton({ booking, action, pill }) {
  const { title, reason, onPress, sheet } = useActionControl(booking, action);
  return (
    <>
      <Button pill={pill} title={title} disabledReason={reason} onPress={onPress} />
      {sheet}
    </>
  );
}

export function AnswerButtons({ booking }) {
  const decline = useActionControl(booking, 'decline');
  const accept = useActionControl(booking, 'accept');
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
      {decline.sheet}
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
