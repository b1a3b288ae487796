import type { Client, Order, OrderLine } from "@/types/entities";

import type { Formatters } from "./formatters";
import { type Html, html } from "./html";
import { getDisplayStatus, getOrderTitle } from "./orders";

interface OrderDocumentOptions {
  order: Order;
  companyName: string;
  memberName: string;
  /** Undefined when the client is not on this phone. */
  client: Client | undefined;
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
  const { order, companyName, memberName, client, formatters } = options;
  const { formatDate, formatMoney, formatTime } = formatters;
  const isNumberPending = order.number === null && order.status !== "draft";
  const clientDetails = [client?.address, client?.contactName, client?.phone].filter(Boolean);
  return html`<header>
      <div>
        <h1>${getOrderTitle(order)}</h1>
        <p class="muted">${formatDate(order.date, "withYear")}, ${formatTime(order.orderedAt)}</p>
      </div>
      <div>
        <p><strong>${companyName}</strong></p>
        <p class="muted">${getDisplayStatus(order).label}</p>
      </div>
    </header>
    <div class="columns">
      <div>
        <h2>Client</h2>
        <p><strong>${order.clientName}</strong></p>
        ${clientDetails.map((detail) => html`<p>${detail}</p>`)}
      </div>
      <div>
        <h2>Taken by</h2>
        <p>${memberName}</p>
      </div>
    </div>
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
