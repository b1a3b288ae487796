import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import type { Action } from "./SectionHeader";
import { Sheet, type SheetControlProps } from "./Sheet";

export interface MenuAction extends Action {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps extends SheetControlProps {
  subtitle?: string;
  actions: readonly MenuAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A list of actions. Choosing one closes the sheet, then runs it. */
export function MenuSheet({ actions, children, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? "danger" : "accent"}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
