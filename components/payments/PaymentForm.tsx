import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { RestoredDraftBanner } from "@/components/forms/RestoredDraftBanner";
import { PhotoField } from "@/components/photos";
import { Banner, Button, ChoiceField, ConfirmSheet, StackScreen, TextField } from "@/components/ui";
import { listOptions } from "@/components/ui/list-options";
import { PAYMENT_METHODS } from "@/constants/payments";
import { useBalance } from "@/hooks/balances/use-balance";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { useRefusal } from "@/hooks/sync/use-refusal";
import { useFormatters } from "@/hooks/use-company-time";
import type { Payment } from "@/types/entities";
import { getPaymentFormValues, type PaymentFields, paymentFormSchema } from "@/utils/payment-form";
import { describeMethod } from "@/utils/payments";

import { PaymentAmountFields } from "./PaymentAmountFields";

const METHOD_OPTIONS = listOptions(PAYMENT_METHODS);

interface PaymentFormProps {
  clientId: string;
  clientName: string;
  /** The payment to correct. Without it, the form records a new one. */
  refusedPayment?: Payment;
  /** Resolves to whether the payment was saved. It leaves the screen if so. */
  onSave: (fields: PaymentFields) => Promise<boolean>;
}

export function PaymentForm(props: PaymentFormProps): ReactElement {
  const { clientId, clientName, refusedPayment, onSave } = props;
  const { formatMoney } = useFormatters();
  const balance = useBalance(clientId, refusedPayment?.id);
  const refusal = useRefusal(refusedPayment?.id ?? "");
  const [defaultValues] = useState(() => getPaymentFormValues(refusedPayment));
  const draftForm = useDraftForm({
    draftKey: refusedPayment ? `payment/${refusedPayment.id}` : `payment/new/${clientId}`,
    schema: paymentFormSchema,
    defaultValues,
  });
  const { form, clearDraft } = draftForm;
  const { control, handleSubmit } = form;
  const method = useWatch({ control, name: "method" });
  const [fieldsToConfirm, setFieldsToConfirm] = useState<PaymentFields | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  function askForConfirmation(fields: PaymentFields): void {
    Keyboard.dismiss();
    setFieldsToConfirm(fields);
  }

  async function savePayment(fields: PaymentFields): Promise<void> {
    setFieldsToConfirm(null);
    setIsSaving(true);
    if (await onSave(fields)) clearDraft();
    else setIsSaving(false);
  }

  return (
    <StackScreen
      title={refusedPayment ? "Correct payment" : "New payment"}
      subtitle={clientName}
      footer={
        <Button
          label="Record payment"
          isLoading={isSaving}
          onPress={() => void handleSubmit(askForConfirmation)()}
        />
      }
    >
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      <RestoredDraftBanner draftForm={draftForm} />
      <PaymentAmountFields form={form} balance={balance} />
      <ChoiceField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      <TextField
        control={control}
        name="reference"
        label={PAYMENT_METHODS[method].referenceLabel}
        placeholder={method === "cash" ? "Optional" : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PhotoField control={control} name="photoUrl" label="Photo (optional)" />
      {fieldsToConfirm && (
        <ConfirmSheet
          isOpen
          onClose={() => setFieldsToConfirm(null)}
          title={`Record ${formatMoney(fieldsToConfirm.amount)}?`}
          message={`From ${clientName} (${describeMethod(fieldsToConfirm.method, fieldsToConfirm.reference)}). A payment can't be edited later, and only a manager can void it.`}
          confirmLabel="Confirm payment"
          cancelLabel="Go back"
          onConfirm={() => void savePayment(fieldsToConfirm)}
        />
      )}
    </StackScreen>
  );
}
