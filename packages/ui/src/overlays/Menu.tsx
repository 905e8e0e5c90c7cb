import type { ReactElement } from "react";

import { Icon, type IconName } from "../base/Icon";
import { RowGroup } from "../data/Card";
import { Row } from "../data/Row";

import { Sheet } from "./Sheet";

export interface MenuItem {
  label: string;
  hint?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** With a value, the item is one choice among the others. */
  isSelected?: boolean;
  onPress: () => void;
}

export interface MenuOptions {
  title: string;
  items: MenuItem[];
}

export function Menu({ title, items, onClose }: MenuOptions & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item, index) => (
          <Row
            key={index}
            icon={item.icon}
            title={item.label}
            subtitle={item.hint}
            titleColor={item.isDestructive ? "danger" : undefined}
            role={item.isSelected === undefined ? "button" : "radio"}
            isChecked={item.isSelected}
            isDisabled={item.isDisabled}
            trailing={item.isSelected ? <Icon name="checkmark" color="primary" /> : null}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
