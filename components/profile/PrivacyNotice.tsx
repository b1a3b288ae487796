import type { ReactElement } from "react";

import { LocationDisclosure } from "@/components/location/LocationDisclosure";
import { ListRow, RowGroup, SectionHeader, StackScreen } from "@/components/ui";

export function PrivacyNotice(): ReactElement {
  return (
    <StackScreen title="What is collected">
      <SectionHeader title="Your location" />
      <RowGroup>
        <LocationDisclosure />
      </RowGroup>
      <SectionHeader title="Everything else" />
      <RowGroup>
        <ListRow
          icon="account-outline"
          title="Your account"
          subtitle="Your name, email and phone number, seen by your managers and admins."
        />
        <ListRow
          icon="clipboard-text-outline"
          title="The work you record"
          subtitle="What you save, and when. A visit also records where you started it."
        />
        <ListRow
          icon="camera-outline"
          title="Photos you attach"
          subtitle="Only the ones that you take or choose, never the rest of your gallery."
        />
        <ListRow
          icon="bug-outline"
          title="Crash reports"
          subtitle="Technical details about your phone and the app when something fails."
        />
      </RowGroup>
    </StackScreen>
  );
}
