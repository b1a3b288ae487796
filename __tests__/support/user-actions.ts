import { fireEvent, screen } from "@testing-library/react-native";

import { advanceAppTime } from "./render-app";

/** Presses the button called `name`, and renders the result. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceAppTime();
}

export async function chooseOption(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
  await advanceAppTime();
}

/** Types each value of `textsByLabel` into the field with that label. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceAppTime();
  }
}

/** Presses `element`, and waits for the requests and map moves that follow. */
export async function pressElement(element) {
  fireEvent.press(element);
  await advanceAppTime(200);
}
