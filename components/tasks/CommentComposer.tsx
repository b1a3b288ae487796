import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { PhotoGrid, PhotoPickerSheet } from "@/components/photos";
import { FieldError, IconButton, Input } from "@/components/ui";
import { MAX_PHOTOS_PER_RECORD } from "@/constants/photos";
import { spacing } from "@/constants/theme";
import { useCommentForm } from "@/hooks/tasks/use-comment-form";
import type { Task } from "@/types/entities";

export function CommentComposer({ task }: { task: Task }): ReactElement {
  const { form, submit } = useCommentForm(task);
  const { control, formState } = form;
  const { field: text, fieldState } = useController({ control, name: "text" });
  const { field: photoUrls } = useController({ control, name: "photoUrls" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.composer}>
      {photoUrls.value.length > 0 && (
        <PhotoGrid
          urls={photoUrls.value}
          label="New photo"
          onRemove={(url) => photoUrls.onChange(photoUrls.value.filter((it) => it !== url))}
        />
      )}
      <Input
        multiline
        aria-label="Comment"
        placeholder="Write a comment"
        value={text.value}
        onChangeText={text.onChange}
        isInvalid={fieldState.invalid}
        containerStyle={styles.box}
        style={styles.input}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon="camera-outline"
              label="Add photo"
              variant="plain"
              color="textSecondary"
              onPress={() => setIsPickerOpen(true)}
            />
            <IconButton
              icon="send"
              label="Send comment"
              variant="plain"
              color="accent"
              isDisabled={formState.isSubmitting}
              onPress={submit}
            />
          </View>
        }
      />
      <FieldError message={fieldState.error?.message} />
      <PhotoPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        name="comment"
        maxCount={MAX_PHOTOS_PER_RECORD - photoUrls.value.length}
        onAdd={(urls) => photoUrls.onChange([...photoUrls.value, ...urls])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  box: { paddingRight: spacing.xs },
  input: { minHeight: 0 },
  buttons: { flexDirection: "row", alignSelf: "flex-start", paddingTop: 2 },
});
