import type { Records } from "@mantel/sync";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { IsoDate } from "./dates";

export type TabParams = {
  Home: undefined;
  Calendar: { date?: IsoDate } | undefined;
  Meals: { date?: IsoDate } | undefined;
  Lists: undefined;
  More: undefined;
};

/** The stack's routes. Each feature adds its own in its routes.ts, by module augmentation. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = { [Name in keyof RouteParams]: RouteParams[Name] };
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type Navigation = NativeStackNavigationProp<StackParams>;

export type ScreenDefinitions = {
  [Name in keyof StackParams]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** Slides up, as editors do. */
    isModal?: boolean;
  };
};

export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;
export type TabDefinitions = { [Name in keyof TabParams]?: ComponentType<TabScreenProps<Name>> };

export type Route = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

/** The parts of `mantel://<name>/<id>?<query>`. */
export interface DeepLink {
  name: string;
  id: string;
  query: Record<string, string | undefined>;
}

/** Resolvers by link name. A resolver returns undefined for a stale link, which opens Home. */
export type LinkResolvers = Record<string, (link: DeepLink, records: Records) => Route | undefined>;

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

export function openRoute(navigation: Pick<Navigation, "navigate">, { name, params }: Route): void {
  // TypeScript cannot relate the two halves of a union member across separate arguments.
  const navigate = navigation.navigate as (name: string, params: unknown, options: { pop: boolean }) => void;
  navigate(name, params, { pop: name === "Tabs" });
}
