import { View } from "react-native";

function Grid({ data, keyExtractor, renderItem }) {
  return data.map((item, index) => (
    <View key={keyExtractor(item)}>{renderItem({ item, index })}</View>
  ));
}

export default { Grid, Handle: View };
