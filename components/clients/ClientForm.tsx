import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import { DistributorField } from "@/components/distributors/DistributorField";
import { DraftFormScreen } from "@/components/forms/DraftFormScreen";
import { ChoiceField, SelectField, TextField } from "@/components/ui";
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
import { useAdapters } from "@/hooks/use-app-services";
import type { Client } from "@/types/entities";
import {
  createClientFormSchema,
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
  const draftForm = useDraftForm({
    draftKey: `client/${client?.id ?? "new"}`,
    schema: createClientFormSchema(clients, client?.id),
    defaultValues: getClientFormValues(originalClient),
  });
  const { form } = draftForm;
  const { control, setFocus } = form;
  const [newClientId] = useState(useAdapters().createUuid);
  return (
    <DraftFormScreen
      title={client ? "Edit client" : "New client"}
      subtitle={client?.name ?? (isManager ? undefined : "Ready to use as soon as you save it")}
      draftForm={draftForm}
      recordId={client?.id}
      submitLabel="Save client"
      onSave={(fields) =>
        originalClient ? updateClient(originalClient, fields) : createClient(newClientId, fields)
      }
      onSaved={client ? goBack : () => router.replace(`/clients/${newClientId}`)}
      notice={!client && <DuplicateCheck control={control} />}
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
    </DraftFormScreen>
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
