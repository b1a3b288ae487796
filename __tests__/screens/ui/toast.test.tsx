import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "@/__tests__/support/render-component";
import { Button } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";

function ArchiveButton({ options }) {
  const showToast = useToast();
  return <Button label="Archive" onPress={() => showToast("Archived", options)} />;
}

async function showToast(options) {
  renderComponent(<ArchiveButton options={options} />);
  fireEvent.press(screen.getByRole("button", { name: "Archive" }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test("a toast disappears after three seconds", async () => {
  await showToast();
  expect(screen.getByText("Archived")).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.queryByText("Archived")).toBeNull();
});

test("Undo runs its callback and closes the toast", async () => {
  const onUndo = jest.fn();
  await showToast({ onUndo });
  fireEvent.press(screen.getByRole("button", { name: "Undo" }));
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Archived")).toBeNull();
});
