import { useEffect, useRef } from 'react';
import { Column, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStyles } from '../ClaimFormScreen.styles';

export function StepQuestion({ question, help }) {
  const styles = useStyles();
  const ref = useRef();
  useAnnouncement(question);
  useEffect(() => {
    ref.current.focus();
  }, []);

  return (
    <Column ref={ref} tabIndex={-1} gap={6} style={styles.question}>
      <Text role="heading" aria-level={2} variant="figure">
        {question}
      </Text>
      {Boolean(help) && (
        <Text variant="small" tone="muted">
          {help}
        </Text>
      )}
    </Column>
  );
}
