import { useForm } from "react-hook-form";
import { ScrollView, View } from "react-native";

import { renderInWorkspace } from "@/__tests__/support/render-in-workspace";
import { pressButton } from "@/__tests__/support/user-actions";
import { PhotoField } from "@/components/photos";
import { Button, ChoiceField, DateField, SelectField, StackScreen } from "@/components/ui";

const FIELD_TOP = 900;
const OPTIONS = [{ value: "a", label: "A" }];

async function refuseValue() {
  return { values: {}, errors: { value: { type: "required", message: "Choose one." } } };
}

test.each([
  ["ChoiceField", ChoiceField],
  ["DateField", DateField],
  ["PhotoField", PhotoField],
  ["SelectField", SelectField],
])("an invalid submit scrolls to a %s", async (_name, Field) => {
  View.prototype.measureLayout.mockImplementation((_parent, onMeasure) => onMeasure(0, FIELD_TOP));
  await renderInWorkspace(function Form() {
    const { control, handleSubmit } = useForm({ resolver: refuseValue });
    return (
      <StackScreen title="Form" footer={<Button label="Save" onPress={handleSubmit(jest.fn())} />}>
        <Field control={control} name="value" label="Value" options={OPTIONS} />
      </StackScreen>
    );
  });

  await pressButton("Save");

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: FIELD_TOP });
});
