import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { PhotoField } from "@/components/photos";
import { RowGroup, SectionHeader } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { AuditFormValues } from "@/utils/audit-form";

import type { AuditControl } from "./audit-control";
import { CheckRow } from "./CheckRow";
import { YesNoToggle } from "./YesNoToggle";

interface AuditQuestionsProps {
  control: AuditControl;
  questions: AuditFormValues["answers"];
}

export function AuditQuestions({ control, questions }: AuditQuestionsProps): ReactElement | null {
  if (questions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Questions" />
      <RowGroup>
        {questions.map(({ id, kind, text }, index) =>
          kind === "photo" ? (
            <View key={id} role="group" aria-label={text} style={styles.photoQuestion}>
              <PhotoField control={control} name={`answers.${index}.photoUrl`} label={text} />
            </View>
          ) : (
            <Controller
              key={id}
              control={control}
              name={`answers.${index}.isYes`}
              render={({ field: { value, onChange }, fieldState }) => (
                <CheckRow
                  title={text}
                  errorMessage={fieldState.error?.message}
                  toggle={
                    <YesNoToggle
                      label={`Answer to ${text}`}
                      yesLabel="Yes"
                      noLabel="No"
                      value={value}
                      onChange={onChange}
                    />
                  }
                />
              )}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  photoQuestion: { paddingVertical: spacing.md },
});
