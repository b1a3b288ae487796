import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { PhotoGrid } from "@/components/photos";
import { OfflineRecordBanner } from "@/components/sync/OfflineRecordBanner";
import {
  Banner,
  Button,
  ButtonRow,
  ReasonSheet,
  SectionHeader,
  StackScreen,
  StatusChip,
} from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { goBack } from "@/hooks/navigation/go-back";
import { usePaymentActions } from "@/hooks/payments/use-payment-actions";
import { useShareReceipt } from "@/hooks/payments/use-share-receipt";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useRefusal } from "@/hooks/sync/use-refusal";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Payment } from "@/types/entities";
import { getReceiptNumber, isSent } from "@/utils/payments";

import { PaymentFacts } from "./PaymentFacts";
import { PaymentSummaryCard } from "./PaymentSummaryCard";

interface PaymentDetailProps {
  payment: Payment;
  onRefresh: () => unknown;
}

export function PaymentDetail({ payment, onRefresh }: PaymentDetailProps): ReactElement {
  const { id, amount, clientName, photoUrl, voidReason } = payment;
  const member = useCurrentMember();
  const isManager = MANAGER_ROLES.includes(member.role);
  const isOwnToday = useToday() === payment.date && member.id === payment.memberId;
  const { formatMoney } = useFormatters();
  const refusal = useRefusal(id);
  const { voidPayment } = usePaymentActions();
  const { shareReceipt, isSharing } = useShareReceipt(payment);
  const [isVoiding, setIsVoiding] = useState(false);
  const isVoided = payment.status === "voided";
  const isCorrectable = refusal !== null && !isSent(payment);

  async function confirmVoid(reason: string): Promise<void> {
    if (await voidPayment(payment, reason)) setIsVoiding(false);
  }

  function renderFooter(): ReactElement {
    if (isCorrectable) {
      return (
        <Button label="Correct payment" onPress={() => router.push(`/payments/${id}/correct`)} />
      );
    }
    const shareProps = { label: "Share receipt", isLoading: isSharing, onPress: shareReceipt };
    if (!isOwnToday) return <Button {...shareProps} icon="share-variant-outline" />;
    return (
      <ButtonRow>
        <Button {...shareProps} variant="secondary" />
        <Button label="Done" onPress={goBack} />
      </ButtonRow>
    );
  }

  return (
    <StackScreen
      title="Payment"
      subtitle={`Receipt ${getReceiptNumber(payment)}`}
      status={isVoided && <StatusChip label="Voided" tone="danger" />}
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
      <OfflineRecordBanner ownerId={payment.memberId} />
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      {voidReason ? <Banner tone="danger" message={`Reason: ${voidReason}`} /> : null}
      <PaymentSummaryCard payment={payment} />
      <PaymentFacts payment={payment} />
      {photoUrl && (
        <>
          <SectionHeader title="Photo" />
          <PhotoGrid urls={[photoUrl]} tileSize={160} />
        </>
      )}
      {isManager && !isVoided && !isCorrectable && (
        <Button
          label="Void payment"
          icon="cash-remove"
          variant="secondary"
          onPress={() => setIsVoiding(true)}
        />
      )}
      <ReasonSheet
        isOpen={isVoiding}
        onClose={() => setIsVoiding(false)}
        title="Void this payment?"
        message={`The balance of ${clientName} goes up by ${formatMoney(amount)}. This can't be undone.`}
        placeholder="For example, the cheque bounced"
        confirmLabel={`Void ${formatMoney(amount)}`}
        isDestructive
        onConfirm={confirmVoid}
      />
    </StackScreen>
  );
}
