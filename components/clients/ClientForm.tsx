import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import { DistributorField } from "@/components/distributors/DistributorField";
import { Button, ChoiceField, SelectField, StackScreen, TextField } from "@/components/ui";
import { CLIENT_TYPE_OPTIONS } from "@/constants/clients";
import { MANAGER_ROLES } from "@/constants/roles";
import { useClientActions } from "@/hooks/clients/use-client-actions";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { useKnownPosition } from "@/hooks/location/use-known-position";
import { goBack } from "@/hooks/navigation/go-back";
import { useRecords } from "@/hooks/records/use-records";
import { useDebouncedValue } from "@/hooks/search/use-debounced-value";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useTerritoryOptions } from "@/hooks/territories/use-territory-options";
import type { Client } from "@/types/entities";
import {
  createClientFormSchema,
  getClientChanges,
  getClientFormValues,
  type ClientFields,
  type ClientFormValues,
} from "@/utils/client-form";

import { AccountFields } from "./AccountFields";
import { AddressField } from "./AddressField";
import { DuplicateBanner } from "./DuplicateBanner";
import { PinField } from "./PinField";

const DUPLICATE_CHECK_DEBOUNCE_MS = 300;

/** Edits `client`, or creates a client without it. */
export function ClientForm({ client }: { client?: Client }): ReactElement {
  const isManager = MANAGER_ROLES.includes(useCurrentMember().role);
  const territoryOptions = useTerritoryOptions();
  const { records: clients } = useRecords("clients");
  const { createClient, updateClient } = useClientActions();
  // Changes are relative to the client as the form opened it, so that a sync is not reverted.
  const [originalClient] = useState(client);
  const { form, clearDraft } = useDraftForm({
    draftKey: `client/${client?.id ?? "new"}`,
    schema: createClientFormSchema(clients, client?.id),
    defaultValues: getClientFormValues(originalClient),
  });
  const { control, setFocus, handleSubmit, formState } = form;

  async function saveClient(fields: ClientFields): Promise<void> {
    if (originalClient) {
      const changes = getClientChanges(originalClient, fields);
      const hasChanges = Object.keys(changes).length > 0;
      if (hasChanges && !(await updateClient(originalClient, changes))) return;
      clearDraft();
      goBack();
    } else {
      const createdClient = await createClient(fields);
      if (!createdClient) return;
      clearDraft();
      router.replace(`/clients/${createdClient.id}`);
    }
  }

  return (
    <StackScreen
      title={client ? "Edit client" : "New client"}
      subtitle={client?.name ?? (isManager ? undefined : "Ready to use as soon as you save it")}
      footer={
        <>
          {!client && <DuplicateCheck control={control} />}
          <Button
            label="Save client"
            isLoading={formState.isSubmitting}
            onPress={() => void handleSubmit(saveClient)()}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("address")}
      />
      <ChoiceField control={control} name="type" label="Type" options={CLIENT_TYPE_OPTIONS} />
      <AddressField form={form} />
      <PinField control={control} />
      <TextField
        control={control}
        name="contactName"
        label="Contact person"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("phone")}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
      />
      <DistributorField control={control} clientId={client?.id} />
      {isManager && (
        <TextField
          control={control}
          name="code"
          label="Code"
          placeholder="Optional"
          hint="Your own reference, such as an account number."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {isManager && territoryOptions.length > 0 && (
        <SelectField
          control={control}
          name="territoryId"
          label="Territory"
          placeholder="No territory"
          hint="Every rep sees a client that has no territory."
          options={territoryOptions}
          isClearable
        />
      )}
      {isManager && <AccountFields control={control} />}
    </StackScreen>
  );
}

interface DuplicateCheckProps {
  control: Control<ClientFormValues, unknown, ClientFields>;
}

function DuplicateCheck({ control }: DuplicateCheckProps): ReactElement {
  const phonePosition = useKnownPosition();
  const values = useWatch({ control, name: ["name", "address", "phone", "pin"] });
  const [name, address, phone, pin] = useDebouncedValue(values, DUPLICATE_CHECK_DEBOUNCE_MS);
  return <DuplicateBanner candidate={{ name, address, phone, pin, phonePosition }} />;
}
