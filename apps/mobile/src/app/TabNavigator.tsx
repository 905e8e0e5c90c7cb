import { radii, sizes, spacing } from "@mantel/theme";
import { createStyles, Icon, Text, Touchable } from "@mantel/ui";
import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import type { TabParams } from "../common/navigation";

import { tabs } from "./routes";
import { strings } from "./strings";

const Tabs = createBottomTabNavigator<TabParams>();
const ICONS = {
  Home: "home",
  Calendar: "calendar",
  Meals: "restaurant",
  Lists: "list",
  More: "grid",
} as const;

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <WithoutBottomInset>{children}</WithoutBottomInset>}
    >
      {Object.entries(tabs).map(([name, component]) => (
        <Tabs.Screen key={name} name={name as keyof TabParams} component={component as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}

/** The tab bar already keeps a tab's content clear of the home indicator. */
function WithoutBottomInset({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "textMuted";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={strings.tabs[name]}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              // A second tap drops the params, which returns a tab to today.
              navigation.navigate(name, isSelected ? undefined : route.params);
            }}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} color={color} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? "bold" : "semibold"}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {strings.tabs[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, minHeight: sizes.touchTarget, paddingTop: spacing.sm },
  // Without `overflow`, Android drops the radius of a view whose background is set later.
  pill: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
}));
