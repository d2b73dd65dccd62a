import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../base/Text';
import { Touchable } from '../controls/Touchable';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { chosenLook, picking, type PickerProps } from './OptionPicker';

interface Cell<Value> {
  value: Value;
  label: string;
  /** Drawn above the label, or with `pictureOnly` in its place. */
  picture?: ReactNode;
  testID?: string;
}

interface ChoiceGridProps<Value> {
  label: string;
  cells: readonly Cell<Value>[];
  columns: number;
  pictureOnly?: boolean;
  value: Value | undefined;
  onPick: (value: Value) => void;
}

export function ChoiceGrid<Value>({ label, cells, columns, pictureOnly, value, onPick }: ChoiceGridProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
      {cells.map((cell) => (
        <Touchable
          key={String(cell.value)}
          role="radio"
          aria-checked={cell.value === value}
          aria-label={cell.label}
          testID={cell.testID}
          onPress={() => onPick(cell.value)}
          className={`min-h-12 items-center gap-1 rounded-tile border px-0.5 ${chosenLook(cell.value === value)} ${
            cell.picture && !pictureOnly ? 'py-2' : 'justify-center'
          }`}
          style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}
        >
          {cell.picture}
          {!pictureOnly && (
            <Text size={cell.picture ? 'caption' : 'row'} numberOfLines={2} className="max-w-full text-center">
              {cell.label}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

interface GridPickerProps<Value> extends PickerProps<Value>, Pick<SheetProps, 'top' | 'footer'> {
  title: string;
  cells: readonly Cell<Value>[];
  columns: number;
}

export function GridPicker<Value>({ cells, columns, value, onPick, ...sheet }: GridPickerProps<Value>) {
  const pick = picking({ onPick, onClose: sheet.onClose });
  return (
    <Sheet {...sheet}>
      <ChoiceGrid label={sheet.title} cells={cells} columns={columns} value={value} onPick={pick} />
    </Sheet>
  );
}

/** Whole numbers from 1 to `max`: a day of the month, or a number of months. */
export function NumberPicker({ max, ...picker }: Omit<GridPickerProps<number>, 'cells' | 'columns'> & { max: number }) {
  const cells = Array.from({ length: max }, (_, index) => index + 1).map((value) => ({
    value,
    label: String(value),
    testID: `number-${value}`,
  }));
  return <GridPicker {...picker} cells={cells} columns={6} />;
}
