import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";

import type { PreviewPhone } from "../phone";
import { ControlPanel } from "./ControlPanel";
import { Desktop } from "./Desktop";

import "./controls.css";

function mountOutsideApp(content: ReactNode): void {
  const container = document.body.appendChild(document.createElement("div"));
  container.className = "preview";
  createRoot(container).render(content);
}

/** Shows the app in phone-sized frames, each beside its controls. */
export function mountDesktop(): void {
  mountOutsideApp(<Desktop />);
}

/** Puts the controls behind a handle at the edge of a phone-sized window. */
export function mountDrawer(phone: PreviewPhone): void {
  mountOutsideApp(
    <details className="drawer">
      <summary aria-label="Preview controls" />
      <ControlPanel title="Preview controls" phone={phone} />
    </details>,
  );
}
