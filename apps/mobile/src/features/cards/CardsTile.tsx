import { Tile } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { useTable } from "../sync";

import { strings } from "./strings";

export function CardsTile(): ReactElement {
  const navigation = useAppNavigation();
  const cardCount = useTable("loyalty_card").size;
  return (
    <Tile
      icon="card"
      tone="plum"
      title={strings.title}
      summary={cardCount > 0 ? strings.count(cardCount) : strings.tileEmpty}
      onPress={() => navigation.navigate("Cards")}
    />
  );
}
