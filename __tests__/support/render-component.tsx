import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppProviders } from "@/components/navigation/AppProviders";

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function Providers({ children }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <AppProviders>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </AppProviders>
    </SafeAreaProvider>
  );
}

/** Renders a UI primitive with sheets and toasts, and without a router or a session. */
export function renderComponent(element) {
  jest.useFakeTimers();
  return render(element, { wrapper: Providers });
}
