import { Icon, Row } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";

import type { OpenList } from "./listRows";
import { strings } from "./strings";

/** A shopping list on Home. */
export function OpenListRow({ list, openCount }: OpenList): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      leading={<Icon name="cart-outline" size={24} color="secondary" />}
      title={list.name}
      value={strings.toBuy(openCount)}
      hasChevron
      onPress={() => navigation.navigate("ShoppingList", { listId: list.id })}
    />
  );
}
