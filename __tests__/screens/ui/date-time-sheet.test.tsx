import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "@/__tests__/support/render-component";
import { DateTimeSheet } from "@/components/ui";
import { fakeDatePicker } from "@/dev/fakes/date-picker";
import { AppServicesContext } from "@/hooks/use-app-services";

const onSelect = jest.fn();

async function pickDate(presentation, date) {
  const adapters = { datePicker: { ...fakeDatePicker, presentation } };
  renderComponent(
    <AppServicesContext value={{ adapters }}>
      <DateTimeSheet
        isOpen
        title="Date"
        mode="date"
        value="2027-03-01"
        onSelect={onSelect}
        onClose={jest.fn()}
      />
    </AppServicesContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  fireEvent.changeText(screen.getByLabelText("YYYY-MM-DD"), date);
}

test("an inline picker reports its value only on Done", async () => {
  await pickDate("inline", "2027-03-05");
  expect(onSelect).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(onSelect).toHaveBeenCalledWith("2027-03-05");
});

test("a dialog picker reports its value at once", async () => {
  await pickDate("dialog", "2027-03-05");
  expect(onSelect).toHaveBeenCalledWith("2027-03-05");
});
