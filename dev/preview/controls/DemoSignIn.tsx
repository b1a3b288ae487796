import { useState, type ReactElement } from "react";

import demoAccounts from "@/dev/demo-accounts.json";

import type { PreviewPhone } from "../phone";

export function DemoSignIn({ phone }: { phone: PreviewPhone }): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();

  function signIn(account: (typeof demoAccounts)[number] | undefined): void {
    if (!account) return;
    setErrorMessage(undefined);
    phone
      .signIn({ email: account.email, password: account.password })
      .catch((error: Error) => setErrorMessage(error.message));
  }

  return (
    <fieldset>
      <legend>Demo sign-in</legend>
      <div className="row">
        {["Rep", "Manager", "Admin"].map((label) => (
          <button
            key={label}
            onClick={() => signIn(demoAccounts.find(({ role }) => role === label.toLowerCase()))}
          >
            {label}
          </button>
        ))}
      </div>
      <select
        aria-label="Sign in as another member"
        value=""
        onChange={(event) => signIn(demoAccounts.find(({ email }) => email === event.target.value))}
      >
        <option value="">Another member…</option>
        {demoAccounts.map(({ name, role, email }) => (
          <option key={email} value={email}>
            {name} ({role})
          </option>
        ))}
      </select>
      {errorMessage && <p role="alert">Sign-in failed: {errorMessage}</p>}
    </fieldset>
  );
}
