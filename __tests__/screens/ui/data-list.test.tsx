import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "@/__tests__/support/render-component";
import { DataList, ListRow } from "@/components/ui";

async function renderList(props) {
  renderComponent(
    <DataList
      items={[]}
      getKey={(name) => name}
      renderItem={(name) => <ListRow title={name} />}
      empty={{ icon: "store-outline", title: "No clients yet" }}
      {...props}
    />,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test("a loading list shows a skeleton and not the empty state", async () => {
  await renderList({ isLoading: true });
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  expect(screen.queryByText("No clients yet")).toBeNull();
});

test("an empty list says what belongs in it", async () => {
  await renderList({});
  expect(screen.getByText("No clients yet")).toBeOnTheScreen();
});

test("a list that a filter emptied offers to clear the filter", async () => {
  const onClear = jest.fn();
  await renderList({ noMatch: { message: "No clinics", onClear } });
  fireEvent.press(screen.getByRole("button", { name: "Clear filters" }));
  expect(onClear).toHaveBeenCalled();
});

test("a failed load offers Retry", async () => {
  const onRefresh = jest.fn();
  await renderList({ errorMessage: "Can't connect", onRefresh });
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(onRefresh).toHaveBeenCalled();
});

test("an offline list shows its stored items with their age", async () => {
  await renderList({ items: ["Elm Grocers"], offlineAge: "5 min ago" });
  expect(screen.getByText("Elm Grocers")).toBeOnTheScreen();
  expect(screen.getByText("Offline. Updated 5 min ago")).toBeOnTheScreen();
});

test("each section has one heading", async () => {
  await renderList({ items: ["Ash", "Aspen", "Elm"], getSectionTitle: (name) => name[0] });
  expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual(["A", "E"]);
});

test("a scroll target renders a row that is far down the list", async () => {
  const items = Array.from({ length: 200 }, (_, index) => `Client ${index}`);

  await renderList({ items, scrollTarget: { key: "Client 150" } });

  expect(screen.getByText("Client 150")).toBeOnTheScreen();
});
