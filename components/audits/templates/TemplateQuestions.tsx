import type { ReactElement } from "react";
import { type Control, useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  Button,
  Card,
  ChoiceField,
  type Option,
  SectionHeader,
  TextField,
} from "@/components/ui";
import { MAX_AUDIT_QUESTION_COUNT } from "@/constants/audits";
import type { AuditTemplateValues } from "@/utils/audit-template-form";

import { RowButtons } from "./RowButtons";

const KIND_OPTIONS: Option[] = [
  { value: "yesNo", label: "Yes or no" },
  { value: "photo", label: "Photo" },
];

export function TemplateQuestions({
  control,
}: {
  control: Control<AuditTemplateValues>;
}): ReactElement {
  const { fields, append, remove, move } = useFieldArray({ control, name: "questions" });
  return (
    <>
      <SectionHeader title="Questions" />
      {fields.length === 0 && (
        <AppText variant="caption">Optional. Reps answer with yes or no, or with a photo.</AppText>
      )}
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`questions.${index}.text`}
            label={`Question ${index + 1}`}
            placeholder="Are our price tags in place?"
          />
          <View style={styles.footer}>
            <ChoiceField
              control={control}
              name={`questions.${index}.kind`}
              label="Answered with"
              options={KIND_OPTIONS}
            />
            <RowButtons
              name={`question ${index + 1}`}
              isFirst={index === 0}
              onMoveUp={() => move(index, index - 1)}
              onRemove={() => remove(index)}
            />
          </View>
        </Card>
      ))}
      {fields.length < MAX_AUDIT_QUESTION_COUNT ? (
        <Button
          label="Add question"
          icon="plus"
          variant="secondary"
          onPress={() => append({ text: "", kind: "yesNo" })}
        />
      ) : (
        <AppText variant="caption">
          A template holds {MAX_AUDIT_QUESTION_COUNT} questions at most.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end" },
});
