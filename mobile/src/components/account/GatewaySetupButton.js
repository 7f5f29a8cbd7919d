import { useState } from 'react';
import { useConfig } from '../../hooks/account/useConfig';
import { useOfflineReason } from '../../hooks/useOnline';
import { obtainGatewayToken } from '../../services/browserFlows';
import { Button, MenuCard, MenuRow, Notice, Sheet, TestModeBadge, Text } from '../ui';

const SHEET_TITLES = { card: 'Choose a test card', payout: 'Choose a test account' };
const TEST_CHOICES = [
  {
    token: 'sandbox_ok',
    icon: 'checkmark-circle',
    tone: 'success',
    title: 'Always pays',
    subtitle: 'Every payment goes through',
  },
  {
    token: 'sandbox_declined',
    icon: 'close-circle',
    tone: 'warning',
    title: 'Always declined',
    subtitle: 'Saves, then every payment fails',
  },
  {
    token: 'sandbox_needs_confirmation',
    icon: 'shield-half',
    tone: 'warning',
    title: 'Needs confirming',
    subtitle: 'Saves, then the bank asks for its owner',
  },
  {
    token: 'sandbox_lost_reply',
    icon: 'cloud-offline',
    tone: 'neutral',
    title: 'Loses its reply',
    subtitle: 'Pays, but the first answer is lost',
  },
];

/** Gets a gateway token for a card or a payout account, and hands it to `onToken` to save. */
export function GatewaySetupButton({ kind, onToken, ...button }) {
  const { hasTestGateway } = useConfig();
  const offlineReason = useOfflineReason();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState(null);

  async function save(pendingToken) {
    setIsChoosing(false);
    setFailure(null);
    setIsSaving(true);
    try {
      const token = await pendingToken;
      if (token) await onToken(token);
    } catch (error) {
      setFailure(error.fields?.token ?? error);
    }
    setIsSaving(false);
  }

  return (
    <>
      {failure && <Notice tone="danger" message={failure.message} />}
      <Button
        busy={isSaving}
        disabledReason={offlineReason}
        onPress={() => (hasTestGateway ? setIsChoosing(true) : save(obtainGatewayToken(kind)))}
        {...button}
      />
      <Sheet visible={isChoosing} title={SHEET_TITLES[kind]} onClose={() => setIsChoosing(false)}>
        <TestModeBadge />
        <Text variant="small" tone="muted">
          No real money moves on this server.
        </Text>
        <MenuCard>
          {TEST_CHOICES.map(({ token, ...choice }) => (
            <MenuRow key={token} {...choice} onPress={() => save(token)} />
          ))}
        </MenuCard>
      </Sheet>
    </>
  );
}
