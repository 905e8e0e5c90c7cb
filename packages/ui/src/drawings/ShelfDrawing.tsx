import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "../base/theme";

import { getShelfShapes, SHELF_SIZE, type ShelfMotif } from "./shelfShapes";

export type { ShelfMotif };

export function ShelfDrawing({ motif }: { motif: ShelfMotif }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg {...SHELF_SIZE}>
        {getShelfShapes(motif).map(({ path, fill, stroke, strokeWidth }) => (
          <Path
            key={path}
            d={path}
            fill={fill ? colors[fill] : "none"}
            stroke={stroke && colors[stroke]}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
