import { Field } from '../../../components/form';
import { Segmented } from '../../../components/ui';
import { useSwitchRole } from '../../../hooks/account/useAccount';
import { useActiveRole } from '../../../hooks/account/useMe';
import { showError } from '../../../device/toast';

const LABEL = 'Use the app as';
const OPTIONS = [
  { value: 'tenant', label: 'Tenant' },
  { value: 'host', label: 'Host' },
];

export function RoleSwitch() {
  const role = useActiveRole();
  const switchRole = useSwitchRole();
  return (
    <Field label={LABEL}>
      <Segmented
        label={LABEL}
        options={OPTIONS}
        value={role}
        onChange={(chosen) => switchRole(chosen).catch(showError)}
      />
    </Field>
  );
}
