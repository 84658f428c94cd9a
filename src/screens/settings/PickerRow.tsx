import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Card } from '../../components/layout/Card';
import { MenuRow } from '../../components/layout/MenuRow';
import { OptionRow } from '../../components/sheets/OptionRow';
import { SheetContent } from '../../components/sheets/SheetContent';
import { useSheet } from '../../hooks/use-sheet';

interface PickerRowProps<Value> {
  icon: LucideIcon;
  label: string;
  values: Value[];
  selectedValue?: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

/** A row that opens its values in a sheet. */
export function PickerRow<Value extends string | number>({
  icon,
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: PickerRowProps<Value>): ReactElement {
  const showSheet = useSheet();

  async function pickValue(): Promise<void> {
    const pickedValue = await showSheet<Value>(close => (
      <SheetContent title={label}>
        <Card color="background">
          {values.map(value => (
            <OptionRow
              key={value}
              label={getLabel(value)}
              isSelected={value === selectedValue}
              onPress={() => close(value)}
            />
          ))}
        </Card>
      </SheetContent>
    ));
    if (pickedValue !== undefined) {
      onSelect(pickedValue);
    }
  }

  const valueLabel = selectedValue === undefined ? undefined : getLabel(selectedValue);
  return <MenuRow icon={icon} label={label} value={valueLabel} onPress={pickValue} />;
}
