import type { ReactNode } from 'react';
import { colors } from '@/theme/tokens';
import type { Action } from './ActionButton';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem extends Action {
  description?: string;
  isSelected?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onDismiss: () => void;
}

/** A sheet of actions or options. Choosing one dismisses it. */
export function MenuSheet({
  title,
  items,
  onDismiss,
}: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      {items.map((item, index) => (
        <Row
          key={index}
          icon={item.icon}
          title={item.label}
          description={item.description}
          isSelected={item.isSelected}
          color={item.isDestructive ? colors.error : undefined}
          onPress={() => {
            onDismiss();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
