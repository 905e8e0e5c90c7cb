import { Banner, IconButton, Screen, SegmentedControl, Stack, Text } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { useAppNavigation } from "../../common/navigation";
import { useAccountRefresh, useSignedInState } from "../session";

import { CreateHouseholdForm } from "./CreateHouseholdForm";
import { JoinHouseholdForm } from "./JoinHouseholdForm";
import { strings } from "./strings";

const { setup } = strings;

export function HouseholdSetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { wasRemoved } = useSignedInState();
  const [mode, setMode] = useState<keyof typeof setup.modes>("create");
  useAccountRefresh();

  return (
    <Screen
      title={setup.title}
      actions={
        <IconButton
          icon="person-outline"
          label={setup.account}
          onPress={() => navigation.navigate("Account")}
        />
      }
    >
      <Stack isFlexible gap="lg">
        <Stack paddingHorizontal="xs">
          <Text color="textMuted">{setup.hint}</Text>
        </Stack>
        {wasRemoved ? <Banner tone="warning" icon="information-circle" {...setup.removed} /> : null}
        <SegmentedControl labels={setup.modes} value={mode} onChange={setMode} />
        {mode === "create" ? <CreateHouseholdForm /> : <JoinHouseholdForm />}
      </Stack>
    </Screen>
  );
}
