import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { AppText, Button, TextField } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";
import { useTerritoryActions } from "@/hooks/territories/use-territory-actions";
import type { TerritoryUsage } from "@/hooks/territories/use-territory-usage";
import type { Territory } from "@/types/entities";
import { createTerritorySchema } from "@/utils/territory-form";

interface TerritoryFormProps {
  /** Null creates a territory. */
  usage: TerritoryUsage | null;
  onDone: () => void;
  onAddClients: (territory: Territory) => void;
}

export function TerritoryForm({ usage, onDone, onAddClients }: TerritoryFormProps): ReactElement {
  const territory = usage?.territory;
  const { records: territories } = useRecords("territories");
  const { createTerritory, renameTerritory, deleteTerritory } = useTerritoryActions();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTerritorySchema(territories, territory?.id)),
    defaultValues: { name: territory?.name ?? "" },
  });

  async function closeAfterSave(write: Promise<boolean>): Promise<void> {
    if (await write) onDone();
  }

  const submitForm = handleSubmit(({ name }) =>
    closeAfterSave(territory ? renameTerritory(territory, name) : createTerritory(name)),
  );
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as North or City centre"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Save territory"
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      {territory && (
        <Button
          label="Add clients"
          icon="storefront-plus-outline"
          variant="secondary"
          onPress={() => onAddClients(territory)}
        />
      )}
      {usage?.summary === null && (
        <Button
          label="Delete territory"
          icon="trash-can-outline"
          variant="secondary"
          onPress={() => void closeAfterSave(deleteTerritory(usage.territory))}
        />
      )}
      {usage?.summary && (
        <AppText variant="caption" align="center">
          To delete it, first move its members and clients, including deactivated and archived ones.
        </AppText>
      )}
    </>
  );
}
