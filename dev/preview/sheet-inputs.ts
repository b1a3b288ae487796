import { TextInput } from "react-native";

/** Adds the two functions that BottomSheetTextInput calls and react-native-web lacks. */
export function supportSheetInputs(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector("input:focus, textarea:focus"),
  });
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement): HTMLElement {
        return this;
      },
    });
  }
}
