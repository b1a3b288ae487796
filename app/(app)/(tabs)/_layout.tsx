import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TabBar } from "@/components/navigation/TabBar";
import { TABS } from "@/components/navigation/tabs";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useLayout } from "@/hooks/theme/use-layout";

export default function TabsLayout(): ReactElement {
  const { role } = useCurrentMember();
  const { isTablet } = useLayout();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? "left" : "bottom" }}
    >
      {TABS.map(({ name, roles }) => (
        <Tabs.Protected key={name} guard={roles.includes(role)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
