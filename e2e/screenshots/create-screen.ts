import { pressButton } from "./actions";
import type { Screen } from "./screens";

/** A screen or sheet that `buttonNames` lead to from `route`. */
export function createScreen(route: string, name: string, ...buttonNames: RegExp[]): Screen {
  return {
    route,
    name,
    async prepare(phone) {
      for (const buttonName of buttonNames) await pressButton(phone, buttonName);
    },
  };
}
