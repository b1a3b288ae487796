import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

function getCellTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}

/** Returns the matching texts from top to bottom. FlashList's tree order is not its visual order. */
export function listRowTexts(pattern) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((element) => element.props.children);
}
