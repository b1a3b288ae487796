import type { ReactElement } from "react";

import { Profile } from "@/components/profile/Profile";

export default function ProfileScreen(): ReactElement {
  return <Profile />;
}
