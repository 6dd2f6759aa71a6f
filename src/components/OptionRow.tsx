import { useState } from 'react';
import type { IconName } from './iconPaths';
import { MenuRow } from './MenuRow';
import type { SelectionProps } from './options';
import { OptionSheet } from './OptionSheet';

interface OptionRowProps<Value> extends SelectionProps<Value> {
  label: string;
  icon?: IconName;
}

/** A settings row that shows its value and opens the options in a sheet. */
export function OptionRow<Value>({ label, icon, ...selection }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find(option => option.value === selection.value);
  return (
    <>
      <MenuRow
        label={label}
        icon={icon}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...selection} />
    </>
  );
}
