import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { buildClient } from "@/__tests__/support/client-records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { renderComponent } from "@/__tests__/support/render-component";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";
import { ClientField } from "@/components/clients/ClientField";
import { MultiClientPickerSheet } from "@/components/clients/MultiClientPickerSheet";
import { WorkspaceProvider } from "@/components/WorkspaceProvider";
import { AppServicesContext } from "@/hooks/use-app-services";

const CLIENTS = [
  buildClient({ name: "Acorn Deli" }),
  buildClient({ name: "Elm Grocers" }),
  buildClient({ name: "Lakeview Clinic", type: "clinic" }),
  buildClient({ name: "Old Mill", archived: true }),
];

/** Starts the app for its synced workspace, and renders `element` in place of its routes. */
async function renderInWorkspace(element) {
  const { services } = await renderApp({ records: { clients: CLIENTS } });
  screen.unmount();
  renderComponent(
    <AppServicesContext value={services}>
      <WorkspaceProvider workspace={services.session.state.getState().workspace}>
        {element}
      </WorkspaceProvider>
    </AppServicesContext>,
  );
  await advanceAppTime();
}

async function renderMultiPicker(props = {}) {
  const onConfirm = jest.fn();
  await renderInWorkspace(
    <MultiClientPickerSheet
      isOpen
      onClose={jest.fn()}
      onConfirm={onConfirm}
      maxCount={10}
      {...props}
    />,
  );
  return { getConfirmedNames: () => onConfirm.mock.calls[0][0].map(({ name }) => name) };
}

async function pressOption(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceAppTime();
}

function ClientFieldForm() {
  const { control } = useForm({ defaultValues: { clientId: null } });
  return <ClientField control={control} name="clientId" label="Client" placeholder="Optional" />;
}

test("the field shows the client that was picked", async () => {
  await renderInWorkspace(<ClientFieldForm />);
  await pressButton("Client: Optional");
  await pressOption("radio", /Elm Grocers/);
  expect(screen.getByRole("button", { name: "Client: Elm Grocers" })).toBeOnTheScreen();
});

test("checked clients are kept across searches, in the order of checking", async () => {
  const { getConfirmedNames } = await renderMultiPicker();
  await pressOption("checkbox", /Elm Grocers/);
  await fillFields({ "Search clients": "acorn" });
  await pressOption("checkbox", /Acorn Deli/);
  await pressButton("Add 2 clients");
  expect(getConfirmedNames()).toEqual(["Elm Grocers", "Acorn Deli"]);
});

test("Select all checks the active clients that the filter shows", async () => {
  const extraFilter = { label: "Retailers", matches: ({ type }) => type === "retailer" };
  const { getConfirmedNames } = await renderMultiPicker({ extraFilter });
  await pressOption("radio", "Retailers");
  await pressButton("Select all 2");
  await pressButton("Add 2 clients");
  expect(getConfirmedNames()).toEqual(["Acorn Deli", "Elm Grocers"]);
});

test("checking more than maxCount names the limit", async () => {
  await renderMultiPicker({ maxCount: 1 });
  await pressOption("checkbox", /Elm Grocers/);
  await pressOption("checkbox", /Acorn Deli/);
  expect(
    screen.getByText("You can add up to 1 client.", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
