import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Clears a one-line footer above the keyboard, and an error message under the input. */
const KEYBOARD_CLEARANCE = 120;

/** The scroll view of a DataList whose rows hold inputs. */
export function InputScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}
