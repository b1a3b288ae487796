import type { Order, OrderLine } from "@/types/entities";

import { type DocumentParties, renderDocumentHead } from "./document-head";
import type { Formatters } from "./formatters";
import { type Html, html } from "./html";
import { getDisplayStatus, getOrderTitle } from "./orders";

interface OrderDocumentOptions extends DocumentParties {
  order: Order;
  formatters: Formatters;
}

function renderLine(line: OrderLine, formatters: Formatters): Html {
  const { formatMoney, formatNumber, formatPercent } = formatters;
  return html`<tr>
    <td>${line.name}</td>
    <td class="number">${formatNumber(line.qty)}</td>
    <td class="number">${formatMoney(line.unitPrice)}</td>
    <td class="number">${Number(line.discountPct) > 0 ? formatPercent(line.discountPct) : "–"}</td>
    <td class="number">${formatPercent(line.taxPct)}</td>
    <td class="number">${formatMoney(line.lineTotal)}</td>
  </tr>`;
}

function renderTotal(label: string, amount: string): Html {
  return html`<tr>
    <td class="number" colspan="5">${label}</td>
    <td class="number">${amount}</td>
  </tr>`;
}

function renderNote(title: string, text: string | null): Html | null {
  if (!text) return null;
  return html`<h2>${title}</h2>
    <p class="note">${text}</p>`;
}

/** The body of an order's PDF. It is for the client, so it shows no catalog differences. */
export function renderOrderDocument(options: OrderDocumentOptions): Html {
  const { order, formatters, ...parties } = options;
  const { formatDate, formatMoney, formatTime } = formatters;
  const isNumberPending = order.number === null && order.status !== "draft";
  const head = renderDocumentHead({
    ...parties,
    title: getOrderTitle(order),
    dateText: `${formatDate(order.date, "withYear")}, ${formatTime(order.orderedAt)}`,
    statusLabel: getDisplayStatus(order).label,
    clientName: order.clientName,
    memberLabel: "Taken by",
  });
  return html`${head}
    <table>
      <thead>
        <tr>
          <th>Product</th>
          ${["Quantity", "Price", "Discount", "Tax", "Amount"].map(
            (title) => html`<th class="number">${title}</th>`,
          )}
        </tr>
      </thead>
      <tbody>
        ${order.lines.map((line) => renderLine(line, formatters))}
      </tbody>
      <tfoot>
        ${renderTotal("Subtotal", formatMoney(order.subtotal))}
        ${renderTotal("Tax", formatMoney(order.tax))}
        ${renderTotal("Total", formatMoney(order.total))}
      </tfoot>
    </table>
    ${renderNote("Note", order.note)} ${renderNote("Reason for cancelling", order.cancelReason)}
    <footer>
      This is an order, not an invoice. ${isNumberPending && "Its number will follow."}
    </footer>`;
}
