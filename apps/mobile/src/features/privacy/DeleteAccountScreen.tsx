import type { MemberRecord } from "@mantel/sync";
import {
  Banner,
  Button,
  ChipGroup,
  Field,
  FieldError,
  Row,
  RowGroup,
  StatusLine,
  TextField,
} from "@mantel/ui";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import { useAppNavigation } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { commonStrings, describeError } from "../../common/strings";
import { useForm } from "../../common/useEditor";
import { MemberChip, useCurrentMembers } from "../members";
import { useActiveHousehold, useRuntime, useSignedInState } from "../session";
import { useHousehold, useIsOffline, useIsOwner } from "../sync";

import { strings } from "./strings";

const labels = strings.deletion;

export function DeleteAccountScreen(): ReactElement {
  return useSignedInState().household ? (
    <MemberDeletion />
  ) : (
    <DeletionForm consequence={labels.consequences.noHousehold} successors={[]} />
  );
}

function MemberDeletion(): ReactElement {
  const navigation = useAppNavigation();
  const { memberId } = useActiveHousehold();
  const { name } = useHousehold();
  const otherAccounts = useCurrentMembers().filter(
    (member) => member.user_id !== null && member.id !== memberId,
  );
  return (
    <DeletionForm
      consequence={labels.consequences[otherAccounts.length > 0 ? "member" : "lastAccount"](name)}
      successors={useIsOwner() ? otherAccounts : []}
      isOffline={useIsOffline()}
    >
      <RowGroup>
        <Row
          icon="download-outline"
          title={labels.exportFirst}
          hasChevron
          onPress={() => navigation.navigate("Export")}
        />
      </RowGroup>
    </DeletionForm>
  );
}

interface DeletionFormProps {
  consequence: string;
  /** The members of whom one must become the owner. */
  successors: MemberRecord[];
  isOffline?: boolean;
  children?: ReactNode;
}

function DeletionForm({ consequence, successors, isOffline, children }: DeletionFormProps): ReactElement {
  const { sessions } = useRuntime();
  const { account, api, household } = useSignedInState();
  const { draft, update, errors, validate } = useForm(
    () => ({ confirmation: "", ownerId: "" }),
    ({ confirmation, ownerId }) => ({
      confirmation:
        confirmation.trim().toUpperCase() === labels.confirmationWord
          ? undefined
          : labels.confirmationMismatch,
      ownerId:
        successors.length > 0 && !successors.some(({ id }) => id === ownerId)
          ? labels.newOwnerRequired
          : undefined,
    }),
  );
  const request = useMutation({
    async mutationFn() {
      // The household keeps what this member added, so unsent edits go first.
      await household?.engine.sendPending();
      if (household && successors.length > 0) {
        const path = { household_id: household.householdId };
        await api.request("put", "/api/households/{household_id}/owner", {
          path,
          body: { member_id: draft.ownerId },
        });
      }
      await api.request("delete", "/api/account", {});
      await sessions.eraseUser(account.id);
    },
  });

  return (
    <StackScreen title={labels.title} titleVariant="heading">
      <Banner tone="danger" icon="warning" title={labels.warning} message={consequence} />
      {children}
      {successors.length > 0 ? (
        <Field label={labels.newOwner} error={errors.ownerId}>
          <ChipGroup>
            {successors.map((member) => (
              <MemberChip
                key={member.id}
                member={member}
                isSelected={member.id === draft.ownerId}
                onPress={() => update({ ownerId: member.id })}
              />
            ))}
          </ChipGroup>
        </Field>
      ) : null}
      <TextField
        label={labels.confirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        value={draft.confirmation}
        onChangeText={(confirmation) => update({ confirmation })}
        error={errors.confirmation}
      />
      <FieldError message={request.error ? describeError(request.error, labels.errors) : undefined} />
      <Button
        variant="danger"
        label={labels.submit}
        isDisabled={isOffline}
        isBusy={request.isPending}
        onPress={() => validate() && request.mutate()}
      />
      {isOffline ? <StatusLine icon="cloud-offline-outline" text={commonStrings.needsConnection} /> : null}
    </StackScreen>
  );
}
