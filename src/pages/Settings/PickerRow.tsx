import { type ReactNode, useState } from 'react';
import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import { Row } from '@/components/Row';

interface PickerRowProps {
  icon: string;
  title: string;
  options: MenuItem[];
}

/** Shows the selected option, and opens a sheet of all of them. */
export function PickerRow({ icon, title, options }: PickerRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        description={options.find(option => option.isSelected)?.label}
        trailingIcon="chevron-right"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title={title}
          items={options}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
