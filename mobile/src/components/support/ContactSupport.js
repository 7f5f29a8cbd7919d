import { Linking } from 'react-native';
import { useConfig } from '../../hooks/account/useConfig';
import { Button } from '../ui';

/** Opens a mail to support. `reference` is that of the thing that it is `about`. */
export function ContactSupport({ about = 'booking', reference, style }) {
  const { supportEmail } = useConfig();
  if (!supportEmail) return null;

  const subject = reference ? `About ${about} ${reference}` : 'About my account';
  const openMail = () =>
    Linking.openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`).catch(
      (cause) => {
        throw new Error(`No mail app opened. Write to ${supportEmail}: “${subject}”.`, { cause });
      },
    );

  return (
    <Button
      pill
      variant="secondary"
      icon="mail-outline"
      title="Contact support"
      onPress={openMail}
      style={style}
    />
  );
}
