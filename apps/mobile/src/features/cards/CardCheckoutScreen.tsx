import type { LoyaltyCardRecord } from "@mantel/sync";
import { durations, fixedColors, spacing } from "@mantel/theme";
import { Button, Icon, IconButton, Inline, Stack, Text } from "@mantel/ui";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import { findCurrentMember } from "../members";
import { Photo } from "../photos";
import { useTable } from "../sync";

import { getCardBackground, ON_CARD, ON_PANEL } from "./cardColors";
import { listCards } from "./cardLists";
import { CodePanel } from "./CodePanel";
import { strings } from "./strings";
import { useBrightnessBoost } from "./useBrightnessBoost";

const { checkout } = strings;
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_COMMIT_DISTANCE = 60;

export function CardCheckoutScreen({ navigation, route }: ScreenProps<"CardCheckout">): ReactElement {
  const cards = listCards(useTable("loyalty_card"));
  const index = cards.findIndex(({ id }) => id === route.params.cardId);
  const card = cards[index];
  if (!card) {
    return <DeletedScreen />;
  }
  return (
    <Checkout
      card={card}
      index={index}
      cardCount={cards.length}
      onStep={(step) => navigation.setParams({ cardId: cards.at((index + step) % cards.length)?.id })}
      onEdit={() => navigation.navigate("CardEditor", { cardId: card.id })}
      onClose={() => navigation.goBack()}
    />
  );
}

interface CheckoutProps {
  card: LoyaltyCardRecord;
  index: number;
  cardCount: number;
  onStep: (step: 1 | -1) => void;
  onEdit: () => void;
  onClose: () => void;
}

function Checkout({ card, index, cardCount, onStep, onEdit, onClose }: CheckoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useBrightnessBoost();

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(cardCount > 1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_COMMIT_DISTANCE) {
        onStep(translationX < 0 ? 1 : -1);
        // The new card enters from the opposite side.
        offset.set(-translationX);
      }
      offset.set(withTiming(0, { duration: durations.medium }));
    });

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: getCardBackground(card.color),
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {isFocused ? <StatusBar style="light" /> : null}
      <View style={styles.header}>
        <IconButton icon="close" variant="overlay" label={commonStrings.close} onPress={onClose} />
        <IconButton icon="create-outline" variant="overlay" label={checkout.edit} onPress={onEdit} />
      </View>
      <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <Animated.View style={[styles.page, offsetStyle]}>
            <CardFace key={card.id} card={card} />
          </Animated.View>
        </GestureDetector>
      </ScrollView>
      {cardCount > 1 ? (
        <Inline gap="md" padding="lg">
          <IconButton
            icon="chevron-back"
            variant="overlay"
            label={checkout.previous}
            onPress={() => onStep(-1)}
          />
          <Stack isFlexible>
            <Text variant="bodySmall" weight="bold" color={ON_CARD} align="center" aria-live="polite">
              {checkout.position(index + 1, cardCount)}
            </Text>
            <Text variant="bodySmall" color={ON_CARD} align="center">
              {checkout.swipe}
            </Text>
          </Stack>
          <IconButton
            icon="chevron-forward"
            variant="overlay"
            label={checkout.next}
            onPress={() => onStep(1)}
          />
        </Inline>
      ) : null}
    </View>
  );
}

function CardFace({ card }: { card: LoyaltyCardRecord }): ReactElement {
  const { width } = useWindowDimensions();
  const owner = findCurrentMember(useTable("member"), card.owner_member_id);
  const [isPhotoShown, setIsPhotoShown] = useState(false);
  const { code, photo_id, store_name } = card;
  return (
    <Stack gap="lg">
      <Stack paddingHorizontal="lg">
        <Text variant="title" role="heading" color={ON_CARD} align="center" numberOfLines={2}>
          {store_name}
        </Text>
        {owner ? (
          <Text variant="bodySmall" weight="semibold" color={ON_CARD} align="center">
            {checkout.owner(owner.display_name)}
          </Text>
        ) : null}
      </Stack>
      {code && !(isPhotoShown && photo_id) ? (
        <CodePanel code={code} width={width} variant="checkout" />
      ) : (
        <View style={styles.photo}>
          <Photo
            photoId={photo_id}
            fit="contain"
            label={checkout.photo(store_name)}
            fallback={
              <Stack align="center" gap="sm" padding="xl">
                <Icon name="image-outline" size={40} color={ON_PANEL} />
                <Text color={ON_PANEL} align="center">
                  {photo_id ? checkout.photoPending : checkout.noCode}
                </Text>
              </Stack>
            }
          />
        </View>
      )}
      {code && photo_id ? (
        <Stack align="center">
          <Button
            variant="surface"
            isCompact
            icon={isPhotoShown ? "barcode-outline" : "image-outline"}
            label={isPhotoShown ? checkout.showCode : checkout.showPhoto}
            onPress={() => setIsPhotoShown(!isPhotoShown)}
          />
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  scrollContent: { flexGrow: 1 },
  page: { flexGrow: 1, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  photo: { aspectRatio: 1, justifyContent: "center", backgroundColor: fixedColors.white },
});
