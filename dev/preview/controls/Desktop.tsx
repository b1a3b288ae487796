import { useState, type ReactElement } from "react";

import { PhoneFrame } from "./PhoneFrame";

export function Desktop(): ReactElement {
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  return (
    <div className="desktop">
      <header>
        <h1>Fieldround preview</h1>
        <button onClick={() => setHasSecondPhone(!hasSecondPhone)}>
          {hasSecondPhone ? "Hide the second phone" : "Add a second phone"}
        </button>
      </header>
      <main>
        <PhoneFrame number={1} initialRoute={location.pathname + location.search} />
        {hasSecondPhone && <PhoneFrame number={2} initialRoute="/" />}
      </main>
    </div>
  );
}
