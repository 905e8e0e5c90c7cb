import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "../base/Icon";
import { createStyles } from "../base/theme";

const ACTION_WIDTH = 120;

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** Deletes a row that is swiped to the left. Give it the record's id as `key`, since list cells are recycled. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  return (
    <Swipeable
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-outline" color="onPrimary" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.danger,
  },
}));
