import { fakeDatePicker } from "./date-picker";
import { fakeMap } from "./map";

/** The fakes that render, and so need React Native. */
export const fakeViews = { datePicker: fakeDatePicker, map: fakeMap };

export type FakeViews = typeof fakeViews;
