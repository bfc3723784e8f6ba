import { type ReactNode, useState } from 'react';

import { BottomSheet } from './BottomSheet';
import { ChoicePills, type ChoicePillsProps } from './ChoicePills';
import type { IconName } from './Icon';
import { LinkItem } from './LinkItem';

interface Props<Value> extends ChoicePillsProps<Value> {
  icon: IconName;
}

/** A settings row that shows its value and opens a sheet to choose another. */
export function ChoiceItem<Value extends string | number>({
  icon,
  onSelect,
  ...choice
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <LinkItem
        icon={icon}
        label={choice.label}
        subtitle={choice.formatValue(choice.selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={choice.label} onClose={() => setIsOpen(false)}>
          <ChoicePills {...choice} onSelect={selectValue} />
        </BottomSheet>
      )}
    </>
  );
}
