import { Field } from '../../../components/form';
import { Segmented } from '../../../components/ui';
import { usePreferences } from '../../../stores/preferences';

const OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

export function ThemeChoice() {
  const { appearance, chooseAppearance } = usePreferences();
  return (
    <Field label="Theme">
      <Segmented label="Theme" options={OPTIONS} value={appearance} onChange={chooseAppearance} />
    </Field>
  );
}
