import { durations } from "@mantel/theme";
import { type ReactElement, type ReactNode, useDeferredValue, useLayoutEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ANIMATION = { duration: durations.medium };
const ACTIVATION_DISTANCE = 16;
/** A swipe turns the page if it would pass this share of the width, continued at its speed for a moment. */
const TURN_THRESHOLD = 0.3;
const PROJECTION_SECONDS = 0.15;

interface PagerProps {
  index: number;
  /** `offset` is -1, 0 or 1, relative to `index`. */
  renderPage: (offset: number) => ReactNode;
  hasPage: (offset: number) => boolean;
  onTurn: (offset: number) => void;
}

/** Pages by swipe through a sequence of any length, of which it mounts the current page and its neighbours. */
export function Pager({ index, renderPage, hasPage, onTurn }: PagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const position = useSharedValue(index);
  // New neighbours render after the current page has been drawn.
  const deferredIndex = useDeferredValue(index, -Infinity);
  const minOffset = hasPage(-1) ? -1 : 0;
  const maxOffset = hasPage(1) ? 1 : 0;

  useLayoutEffect(() => {
    position.set(Math.abs(position.get() - index) <= 1 ? withTiming(index, ANIMATION) : index);
  }, [index, position]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(index + Math.min(Math.max(-translationX / width, minOffset), maxOffset));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = -(translationX + velocityX * PROJECTION_SECONDS) / width;
      const isTurn = isCompleted && Math.abs(distance) > TURN_THRESHOLD;
      const offset = isTurn ? Math.min(Math.max(Math.sign(distance), minOffset), maxOffset) : 0;
      position.set(withTiming(index + offset, ANIMATION));
      if (offset !== 0) {
        scheduleOnRN(onTurn, offset);
      }
    });

  const offsets = [-1, 0, 1].filter(
    (offset) => offset === 0 || (hasPage(offset) && Math.abs(index + offset - deferredIndex) <= 1),
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.pager}>
        {offsets.map((offset) => (
          <Page
            key={index + offset}
            index={index + offset}
            position={position}
            width={width}
            isCurrent={offset === 0}
          >
            {renderPage(offset)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ index, position, width, isCurrent, children }: PageProps): ReactElement {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, translation]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: "hidden" } });
