import { limits } from "@mantel/api";
import { DeleteRow, Banner, Field, Row, RowGroup, TextField, TitleField } from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "../../common/navigation";
import { EditorScreen } from "../../common/StackScreen";
import { cleanLine, joinNames } from "../../common/text";
import { useEditor } from "../../common/useEditor";
import { checkRequiredText } from "../../common/validation";
import { MemberAvatar, useCurrentMembers } from "../members";
import { useDeleteWithUndo, useRecordSaver, useRecord, useTable } from "../sync";

import { formatPercentage, sumWeights, type Weights } from "./balances";
import { createEqualSplit, listRemovedMembers } from "./splits";
import { strings } from "./strings";

const labels = strings.planEditor;
const MAX_WEIGHT = limits.SharingPlanFields.weights.items.maximum;

type WeightTexts = Record<string, string>;

/** Reads "2" and "60%", and a blank as 0. Returns NaN for anything else. */
function parseWeight(text: string): number {
  return /^\s*\d*\s*%?\s*$/.test(text) ? Number(text.replace("%", "")) : NaN;
}

function parseWeights(texts: WeightTexts): Weights {
  const entries = Object.entries(texts).map(([memberId, text]) => [memberId, parseWeight(text)] as const);
  return Object.fromEntries(entries.filter(([, weight]) => weight > 0));
}

function checkWeights(texts: WeightTexts): string | undefined {
  if (!Object.values(texts).every((text) => parseWeight(text) <= MAX_WEIGHT)) {
    return labels.weightInvalid(MAX_WEIGHT);
  }
  return sumWeights(parseWeights(texts)) > 0 ? undefined : labels.zeroTotal;
}

export function SharingPlanEditorScreen({ route }: ScreenProps<"SharingPlanEditor">): ReactElement {
  const saveRecord = useRecordSaver("sharing_plan");
  const deleteWithUndo = useDeleteWithUndo();
  const memberTable = useTable("member");
  const members = useCurrentMembers();
  const current = useRecord("sharing_plan", route.params.planId);
  const [original] = useState(current);
  const initialWeights = (original ?? createEqualSplit(memberTable)).weights;
  const removedNames = listRemovedMembers(initialWeights, memberTable).map((member) => member.display_name);
  const { draft, update, errors, validate, close } = useEditor(
    () => ({
      name: original?.name ?? "",
      weights: Object.fromEntries(members.map(({ id }) => [id, String(initialWeights[id] ?? 0)])),
    }),
    ({ name, weights }) => ({
      name: checkRequiredText(name, limits.SharingPlanFields.name, labels.nameRequired),
      weights: checkWeights(weights),
    }),
  );
  const weights = parseWeights(draft.weights);

  function savePlan(): void {
    if (validate()) {
      const fields = { name: cleanLine(draft.name), weights };
      saveRecord(original, fields);
      close();
    }
  }

  return (
    <EditorScreen
      title={original ? labels.editTitle : labels.newTitle}
      onSave={savePlan}
      isRecordDeleted={original && !current}
    >
      {removedNames.length > 0 ? (
        <Banner tone="warning" icon="warning" title={labels.removedMembers(joinNames(removedNames))} />
      ) : null}
      <TitleField
        label={labels.name}
        placeholder={labels.namePlaceholder}
        autoFocus={!original}
        value={draft.name}
        onChangeText={(name) => update({ name })}
        error={errors.name}
      />
      <Field label={labels.weights} hint={labels.hint} error={errors.weights}>
        <RowGroup>
          {members.map((member) => (
            <Row
              key={member.id}
              leading={<MemberAvatar member={member} />}
              title={member.display_name}
              value={formatPercentage(weights, member.id)}
              trailingControl={
                <View style={styles.weight}>
                  <TextField
                    label={labels.weightOf(member.display_name)}
                    isLabelHidden
                    isPill
                    inputMode="numeric"
                    selectTextOnFocus
                    value={draft.weights[member.id] ?? ""}
                    onChangeText={(text) => update({ weights: { ...draft.weights, [member.id]: text } })}
                  />
                </View>
              }
            />
          ))}
        </RowGroup>
      </Field>
      {original ? (
        <RowGroup>
          <DeleteRow
            label={labels.delete}
            onPress={() => {
              close();
              deleteWithUndo([original], strings.deleted(original.name));
            }}
          />
        </RowGroup>
      ) : null}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ weight: { width: 84 } });
