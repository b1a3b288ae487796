import { z } from "zod";

import { CLIENT_TYPE_OPTIONS } from "@/constants/clients";
import { MAX_ACCOUNT_AMOUNT } from "@/constants/payments";
import { MANAGER_ROLES } from "@/constants/roles";
import type { Client, Member } from "@/types/entities";

import { getChangedFields } from "./changed-fields";
import { getPin } from "./client-search";
import { allowBlank, createMoneySchema } from "./decimal-input";
import { createOptionalTextSchema, createTextSchema } from "./text-schemas";

const accountAmountSchema = createMoneySchema({ min: 0, max: MAX_ACCOUNT_AMOUNT });

const CLIENT_FORM_SCHEMA = z
  .object({
    name: createTextSchema(120).min(1, "Enter the client's name."),
    type: z.enum(CLIENT_TYPE_OPTIONS.map(({ value }) => value)),
    address: createTextSchema(300),
    pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    contactName: createOptionalTextSchema(120),
    phone: createOptionalTextSchema(32),
    openingBalance: z
      .string()
      .transform((text) => text.trim() || "0")
      .pipe(accountAmountSchema),
    creditLimit: allowBlank(accountAmountSchema),
    code: createOptionalTextSchema(40),
    territoryId: z.string().nullable(),
    distributorId: z.string().nullable(),
  })
  .transform(({ pin, ...fields }) => ({ ...fields, lat: pin?.lat ?? null, lng: pin?.lng ?? null }));

export type ClientFormValues = z.input<typeof CLIENT_FORM_SCHEMA>;
export type ClientFields = z.output<typeof CLIENT_FORM_SCHEMA>;

/** Checks the code and the type of the client with `editedId` against the other `clients`. */
export function createClientFormSchema(
  clients: readonly Client[],
  editedId: string | undefined,
): z.ZodType<ClientFields, ClientFormValues> {
  return CLIENT_FORM_SCHEMA.superRefine(({ code, type }, context) => {
    if (editedId && type !== "distributor" && clients.some((it) => it.distributorId === editedId)) {
      const message = "It still supplies other clients. Give them another distributor first.";
      context.addIssue({ code: "custom", path: ["type"], message });
    }
    const lowerCaseCode = code?.toLowerCase();
    const owner =
      code && clients.find((it) => it.id !== editedId && it.code?.toLowerCase() === lowerCaseCode);
    if (owner) {
      context.addIssue({ code: "custom", path: ["code"], message: `${owner.name} has this code.` });
    }
  });
}

export function getClientFormValues(client: Client | undefined): ClientFormValues {
  return {
    name: client?.name ?? "",
    type: client?.type ?? "retailer",
    address: client?.address ?? "",
    pin: client ? getPin(client) : null,
    contactName: client?.contactName ?? "",
    phone: client?.phone ?? "",
    openingBalance: client && Number(client.openingBalance) > 0 ? client.openingBalance : "",
    creditLimit: client?.creditLimit ?? "",
    code: client?.code ?? "",
    territoryId: client?.territoryId ?? null,
    distributorId: client?.distributorId ?? null,
  };
}

/** Returns the changed fields. The API takes `lat` and `lng` only together. */
export function getClientChanges(client: Client, fields: ClientFields): Partial<ClientFields> {
  const changes = getChangedFields(client, fields);
  const hasPinChanged = "lat" in changes || "lng" in changes;
  return hasPinChanged ? { ...changes, lat: fields.lat, lng: fields.lng } : changes;
}

/** A rep edits only a client that they added, until its review. */
export function canEditClient(member: Member, client: Client): boolean {
  return (
    MANAGER_ROLES.includes(member.role) ||
    (client.createdBy === member.id && client.status === "pending")
  );
}
