import { type ReactElement, useState } from "react";
import { type FieldValues, type RefCallBack, useController } from "react-hook-form";

import { FieldFrame, type FieldProps } from "@/components/ui";
import { MAX_PHOTOS_PER_RECORD } from "@/constants/photos";

import { PhotoGrid } from "./PhotoGrid";
import { PhotoPickerSheet } from "./PhotoPickerSheet";

interface PhotoFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The name of the add button and the title of its sheet. The default is "Add photo". */
  addLabel?: string;
}

interface PhotoInputProps {
  name: string;
  label: string;
  hint?: string;
  addLabel?: string;
  errorMessage?: string;
  registerField: RefCallBack;
  urls: readonly string[];
  maxCount: number;
  onChange: (urls: string[]) => void;
}

/** One photo, such as a receipt. The value is its URL or null. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  ...inputProps
}: PhotoFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerField, ...field },
    fieldState,
  } = useController({ control, name: inputProps.name });
  return (
    <PhotoInput
      {...inputProps}
      registerField={registerField}
      errorMessage={fieldState.error?.message}
      urls={field.value ? [field.value] : []}
      maxCount={1}
      onChange={(urls) => field.onChange(urls[0] ?? null)}
    />
  );
}

/** Several photos. The value is the list of their URLs. */
export function PhotoListField<Values extends FieldValues, Output>({
  control,
  maxCount = MAX_PHOTOS_PER_RECORD,
  ...inputProps
}: PhotoFieldProps<Values, Output> & { maxCount?: number }): ReactElement {
  const {
    field: { ref: registerField, ...field },
    fieldState,
  } = useController({ control, name: inputProps.name });
  return (
    <PhotoInput
      {...inputProps}
      registerField={registerField}
      errorMessage={fieldState.error?.message}
      urls={field.value}
      maxCount={maxCount}
      onChange={field.onChange}
    />
  );
}

function PhotoInput({
  name,
  addLabel,
  urls,
  maxCount,
  onChange,
  ...frameProps
}: PhotoInputProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FieldFrame {...frameProps}>
      <PhotoGrid
        urls={urls}
        label={maxCount === 1 ? frameProps.label : undefined}
        addLabel={addLabel}
        onAdd={urls.length < maxCount ? () => setIsPickerOpen(true) : undefined}
        onRemove={(url) => onChange(urls.filter((it) => it !== url))}
      />
      <PhotoPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={addLabel}
        name={name}
        maxCount={maxCount - urls.length}
        onAdd={(newUrls) => onChange([...urls, ...newUrls])}
      />
    </FieldFrame>
  );
}
