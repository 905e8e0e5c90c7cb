import { limits } from "@mantel/api";
import { type RecipeRecord } from "@mantel/sync";
import { Row, RowGroup, Stepper, TextField, TitleField } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen, EditorScreen } from "../../common/StackScreen";
import { cleanLine, cleanText } from "../../common/text";
import { useEditor } from "../../common/useEditor";
import { checkLength, checkRequiredText } from "../../common/validation";
import { PhotoField, useEditorBackup } from "../photos";
import { useRecordSaver, useRecord } from "../sync";

import { checkIngredients, parseLines } from "./recipes";
import { strings } from "./strings";

const DEFAULT_SERVINGS = 4;
const { editor } = strings;

export function RecipeEditorScreen({ route }: ScreenProps<"RecipeEditor">): ReactElement {
  const { recipeId, unsavedChanges } = route.params;
  const [original] = useState(useRecord("recipe", recipeId));
  return recipeId && !original ? (
    <DeletedScreen />
  ) : (
    <RecipeEditor original={original} unsavedChanges={unsavedChanges} />
  );
}

interface RecipeEditorProps {
  original: RecipeRecord | undefined;
  unsavedChanges: object | undefined;
}

function RecipeEditor({ original, unsavedChanges }: RecipeEditorProps): ReactElement {
  const [isPhotoBusy, setIsPhotoBusy] = useState(false);
  const saveRecord = useRecordSaver("recipe");
  const current = useRecord("recipe", original?.id);
  const { draft, changes, update, errors, validate, close } = useEditor(
    () => ({
      name: original?.name ?? "",
      photo_id: original?.photo_id ?? null,
      servings: original?.servings ?? DEFAULT_SERVINGS,
      ingredients: original?.ingredients.join("\n") ?? "",
      steps: original?.steps ?? "",
    }),
    ({ name, ingredients, steps }) => ({
      name: checkRequiredText(cleanLine(name), limits.RecipeFields.name, editor.nameRequired),
      ingredients: checkIngredients(ingredients),
      steps: checkLength(steps, limits.RecipeFields.steps),
    }),
    unsavedChanges,
  );
  useEditorBackup(changes, isPhotoBusy);

  function saveRecipe(): void {
    if (!validate()) {
      return;
    }
    const fields = {
      ...draft,
      name: cleanLine(draft.name),
      ingredients: parseLines(draft.ingredients),
      steps: cleanText(draft.steps),
    };
    saveRecord(original, fields);
    close();
  }

  return (
    <EditorScreen
      isBusy={isPhotoBusy}
      title={original ? editor.editTitle : editor.newTitle}
      onSave={saveRecipe}
      isRecordDeleted={original && !current}
    >
      <TitleField
        label={editor.name}
        placeholder={editor.namePlaceholder}
        autoFocus={!original}
        value={draft.name}
        onChangeText={(name) => update({ name })}
        error={errors.name}
      />
      <PhotoField
        onBusyChange={setIsPhotoBusy}
        value={draft.photo_id}
        onChange={(photo_id) => update({ photo_id })}
      />
      <RowGroup>
        <Row
          icon="people-outline"
          title={editor.servings}
          trailingControl={
            <Stepper
              {...limits.RecipeFields.servings}
              value={draft.servings}
              onChange={(servings) => update({ servings })}
              decreaseLabel={editor.fewerServings}
              increaseLabel={editor.moreServings}
            />
          }
        />
      </RowGroup>
      <TextField
        label={editor.ingredients}
        placeholder={editor.ingredientsPlaceholder}
        hint={editor.ingredientsHint}
        multiline
        autoCapitalize="none"
        value={draft.ingredients}
        onChangeText={(ingredients) => update({ ingredients })}
        error={errors.ingredients}
      />
      <TextField
        label={editor.steps}
        placeholder={editor.stepsPlaceholder}
        hint={editor.stepsHint}
        multiline
        value={draft.steps}
        onChangeText={(steps) => update({ steps })}
        error={errors.steps}
      />
    </EditorScreen>
  );
}
