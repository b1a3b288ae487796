import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler } from "react-native";

import { renderComponent } from "@/__tests__/support/render-component";
import { MultiOptionSheet, OptionSheet, ReasonSheet } from "@/components/ui";

const OPTIONS = Array.from({ length: 500 }, (_, index) => ({
  value: `id-${index}`,
  label: `Client ${index}`,
}));

function OpenSheet({ component: Component, ...props }) {
  const [isOpen, setIsOpen] = useState(true);
  return <Component title="Title" isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />;
}

async function openSheet(component, props) {
  renderComponent(<OpenSheet component={component} {...props} />);
  await screen.findByRole("heading", { name: "Title" });
}

test("Android's back button closes the sheet and not the screen", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openSheet(OptionSheet, { options: OPTIONS, onSelect: jest.fn() });

  const isHandled = await act(async () => addListener.mock.lastCall[1]());

  expect(isHandled).toBe(true);
  expect(screen.queryByText("Title")).toBeNull();
});

test("search reaches an option far down a long list", async () => {
  const onSelect = jest.fn();
  await openSheet(OptionSheet, { options: OPTIONS, onSelect });

  fireEvent.changeText(screen.getByLabelText("Search"), "499");
  fireEvent.press(screen.getByRole("radio", { name: /Client 499/ }));

  expect(onSelect).toHaveBeenCalledWith("id-499");
});

test("a multiple choice keeps the options that a later search hides", async () => {
  const onConfirm = jest.fn();
  await openSheet(MultiOptionSheet, { options: OPTIONS, values: [], onConfirm });

  fireEvent.press(screen.getByRole("checkbox", { name: "Client 3" }));
  fireEvent.changeText(screen.getByLabelText("Search"), "499");
  fireEvent.press(screen.getByRole("checkbox", { name: "Client 499" }));
  fireEvent.press(screen.getByRole("button", { name: "Done (2)" }));

  expect(onConfirm).toHaveBeenCalledWith(["id-3", "id-499"]);
});

describe("ReasonSheet", () => {
  const onConfirm = jest.fn();

  async function submitReason(text) {
    await openSheet(ReasonSheet, { confirmLabel: "Reject", onConfirm });
    fireEvent.changeText(screen.getByLabelText("Reason"), text);
    fireEvent.press(screen.getByRole("button", { name: "Reject" }));
  }

  test("blocks a blank reason with a prompt", async () => {
    await submitReason("   ");
    expect(await screen.findByText("Enter a reason.")).toBeOnTheScreen();
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test("passes on the trimmed reason", async () => {
    await submitReason(" No receipt ");
    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith("No receipt"));
  });
});
