import { PAYMENT_METHODS } from "@/constants/payments";
import type { Payment } from "@/types/entities";

import { type DocumentParties, renderDocumentHead } from "./document-head";
import type { Formatters } from "./formatters";
import { type Html, html } from "./html";
import { getReceiptNumber } from "./payments";

/** The body of a receipt's PDF. It has no balance, which an offline phone may hold out of date. */
export function renderReceiptDocument(
  payment: Payment,
  parties: DocumentParties,
  { formatDate, formatMoney, formatTime }: Formatters,
): Html {
  const isVoided = payment.status === "voided";
  const method = PAYMENT_METHODS[payment.method];
  const head = renderDocumentHead({
    ...parties,
    title: `Receipt ${getReceiptNumber(payment)}`,
    dateText: `${formatDate(payment.date, "withYear")}, ${formatTime(payment.enteredAt)}`,
    statusLabel: isVoided ? "Voided" : "Payment received",
    clientName: payment.clientName,
    memberLabel: "Received by",
  });
  const footer = isVoided
    ? "This payment was voided. It does not count towards your balance."
    : `Thank you.${payment.method === "cash" ? "" : " This receipt is valid once the funds clear."}`;
  return html`${head}
    <table>
      <thead>
        <tr>
          <th>Method</th>
          <th>${method.referenceLabel}</th>
          <th class="number">Amount</th>
        </tr>
      </thead>
      <tbody>
        <tr>
          <td>${method.label}</td>
          <td>${payment.reference || "–"}</td>
          <td class="number">${formatMoney(payment.amount)}</td>
        </tr>
      </tbody>
      <tfoot>
        <tr>
          <td class="number" colspan="2">${isVoided ? "Voided" : "Total received"}</td>
          <td class="number">${formatMoney(payment.amount)}</td>
        </tr>
      </tfoot>
    </table>
    <footer>${footer}</footer>`;
}
