import { Row, RowGroup, Section, SwitchRow, Text, useOverlays } from "@mantel/ui";
import type { ReactElement } from "react";

import { type ScreenProps, useAppNavigation } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { AssistantConsentRow } from "../assistant";
import { findCountry, formatInviteCode } from "../household";
import { MemberAvatar } from "../members";
import { HouseholdRemindersRow, ReliabilityRow } from "../reminders";
import { type Preferences, useAccount, usePreferences, useRuntime, useServices } from "../session";
import { useCurrentMember, useHousehold, useSyncState } from "../sync";

import { AccountRows } from "./AccountRows";
import { DataRows } from "./DataRows";
import { strings } from "./strings";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const member = useCurrentMember();
  const household = useHousehold();
  const { sections } = strings;
  return (
    <StackScreen title={strings.title}>
      <RowGroup>
        <Row
          leading={<MemberAvatar member={member} size="medium" />}
          title={member.display_name}
          isTitleBold
          subtitle={useAccount().email}
          hasChevron
          onPress={() => navigation.navigate("MemberEditor", { memberId: member.id })}
        />
        <HouseholdRemindersRow />
        <AssistantConsentRow />
      </RowGroup>
      <Section title={sections.household}>
        <RowGroup>
          <Row
            icon="people-outline"
            title={strings.members}
            subtitle={formatInviteCode(household.invite_code)}
            hasChevron
            onPress={() => navigation.navigate("Family")}
          />
          <Row
            icon="home-outline"
            title={strings.householdDetails}
            subtitle={`${household.name} · ${findCountry(household.country)?.name ?? household.country}`}
            hasChevron
            onPress={() => navigation.navigate("HouseholdEditor")}
          />
        </RowGroup>
      </Section>
      <Section title={sections.phone}>
        <DeviceRows />
      </Section>
      <Section title={sections.account}>
        <AccountRows />
      </Section>
      <Section title={sections.data}>
        <DataRows />
      </Section>
      <Text variant="caption" color="textMuted" align="center">
        {strings.version(useServices().appVersion)}
      </Text>
    </StackScreen>
  );
}

function DeviceRows(): ReactElement {
  const navigation = useAppNavigation();
  const { preferences, services } = useRuntime();
  const { appearance, sendsCrashReports } = usePreferences();
  const { showMenu } = useOverlays();
  const unsentCount = useSyncState((state) => state.pendingEntries.length + state.rejectedEntries.length);

  function showAppearanceMenu(): void {
    const items = Object.entries(strings.appearances).map(([value, label]) => ({
      label,
      isSelected: value === appearance,
      onPress: () => preferences.setState({ appearance: value as Preferences["appearance"] }),
    }));
    showMenu({ title: strings.appearance, items });
  }

  async function setCrashReports(isEnabled: boolean): Promise<void> {
    await services.crashReporter?.setEnabled(isEnabled);
    preferences.setState({ sendsCrashReports: isEnabled });
  }

  return (
    <RowGroup>
      <ReliabilityRow />
      <Row
        icon="apps-outline"
        title={strings.widgets}
        hasChevron
        onPress={() => navigation.navigate("WidgetsHelp")}
      />
      <Row
        icon="contrast-outline"
        title={strings.appearance}
        value={strings.appearances[appearance]}
        hasChevron
        onPress={showAppearanceMenu}
      />
      <Row
        icon="cloud-upload-outline"
        title={strings.unsentChanges}
        value={strings.unsentCount(unsentCount)}
        hasChevron
        onPress={() => navigation.navigate("UnsentChanges")}
      />
      {services.crashReporter ? (
        <SwitchRow
          icon="bug-outline"
          title={strings.crashReports}
          subtitle={strings.crashReportsHint}
          value={sendsCrashReports}
          onChange={setCrashReports}
        />
      ) : null}
    </RowGroup>
  );
}
