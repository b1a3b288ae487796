import { useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";

/**
 * FlashList's cell container. FlashList throws when a layout event reports an index past the end
 * of a list that has shrunk, so a late event goes to the cell's current handler, or nowhere.
 */
export function ListCell({
  onLayout,
  ref,
  style,
  children,
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
