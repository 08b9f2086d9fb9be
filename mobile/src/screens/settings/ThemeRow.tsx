import { useState, type ReactElement } from 'react';
import type { Choice } from '../../components/forms/choice';
import { ListRow } from '../../components/layout/ListRow';
import { PickerSheet } from '../../components/forms/PickerSheet';
import { useAppearanceStore, type ThemePreference } from '../../theme/appearance';

const THEMES: Choice<ThemePreference>[] = [
  { value: 'system', label: 'Same as the phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeRow(): ReactElement {
  const { preference, setPreference } = useAppearanceStore();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="moon"
        title="Theme"
        subtitle={THEMES.find(({ value }) => value === preference)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <PickerSheet
        label="Theme"
        choices={THEMES}
        value={preference}
        onChange={setPreference}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
