import type { Client, Order, Product } from "@/types/entities";

import { compareText } from "./compare";
import { formatCount, type Formatters } from "./formatters";
import { type Html, html } from "./html";
import { getOrderTitle } from "./orders";

interface PickListOptions {
  orders: readonly Order[];
  companyName: string;
  distributorName: string;
  date: string;
  clientsById: ReadonlyMap<string, Client>;
  productsById: ReadonlyMap<string, Product>;
  formatters: Formatters;
}

type PickLine = { productId: string; name: string; qty: number };

/** One line per product, by name. */
function sumPickLines(orders: readonly Order[]): PickLine[] {
  const totals = new Map<string, PickLine>();
  for (const { productId, name, qty } of orders.flatMap(({ lines }) => lines)) {
    totals.set(productId, { productId, name, qty: qty + (totals.get(productId)?.qty ?? 0) });
  }
  return [...totals.values()].sort((first, second) => compareText(first.name, second.name));
}

function renderLines(lines: readonly PickLine[], options: PickListOptions): Html {
  const rows = lines.map(
    ({ productId, name, qty }) =>
      html`<tr>
        <td>${options.productsById.get(productId)?.sku}</td>
        <td>${name}</td>
        <td class="number">${options.formatters.formatNumber(qty)}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th width="20%">SKU</th>
        <th>Product</th>
        <th class="number">Quantity</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderOrder(order: Order, options: PickListOptions): Html {
  const client = options.clientsById.get(order.clientId);
  const contactText = [client?.address, client?.phone].filter(Boolean).join(" · ");
  return html`<h2>
      ${getOrderTitle(order)} · ${options.formatters.formatDate(order.date, "short")}
    </h2>
    <p><strong>${order.clientName}</strong></p>
    <p class="muted">${contactText}</p>
    ${order.note !== "" && html`<p class="note">${order.note}</p>`}
    ${renderLines(order.lines, options)}`;
}

/** The totals to pick, then what goes to each outlet, oldest order first. It names no member. */
export function renderPickList(options: PickListOptions): Html {
  const { companyName, distributorName, date, formatters } = options;
  const orders = [...options.orders].sort((a, b) => (a.number ?? 0) - (b.number ?? 0));
  return html`<header>
      <div>
        <h1>Pick list</h1>
        <p class="muted">${formatters.formatDate(date, "withYear")}</p>
      </div>
      <div>
        <p><strong>${distributorName}</strong></p>
        <p class="muted">From ${companyName}</p>
      </div>
    </header>
    <h2>Total for ${formatCount(orders.length, "order")}</h2>
    ${renderLines(sumPickLines(orders), options)}
    ${orders.map((order) => renderOrder(order, options))}`;
}
