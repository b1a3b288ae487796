import type { Client } from "@/types/entities";

import { type Html, html } from "./html";

/** Who a document for a client is from and to. */
export interface DocumentParties {
  companyName: string;
  memberName: string;
  /** Undefined when the client is not on this phone. */
  client: Client | undefined;
}

interface DocumentHead extends DocumentParties {
  title: string;
  dateText: string;
  statusLabel: string;
  clientName: string;
  /** The heading above `memberName`, such as "Taken by". */
  memberLabel: string;
}

export function renderDocumentHead(head: DocumentHead): Html {
  const { client } = head;
  const clientDetails = [client?.address, client?.contactName, client?.phone].filter(Boolean);
  return html`<header>
      <div>
        <h1>${head.title}</h1>
        <p class="muted">${head.dateText}</p>
      </div>
      <div>
        <p><strong>${head.companyName}</strong></p>
        <p class="muted">${head.statusLabel}</p>
      </div>
    </header>
    <div class="columns">
      <div>
        <h2>Client</h2>
        <p><strong>${head.clientName}</strong></p>
        ${clientDetails.map((detail) => html`<p>${detail}</p>`)}
      </div>
      <div>
        <h2>${head.memberLabel}</h2>
        <p>${head.memberName}</p>
      </div>
    </div>`;
}
