import type { ReactElement } from "react";

import { ProfileForm } from "@/components/profile/ProfileForm";

export default function EditProfileScreen(): ReactElement {
  return <ProfileForm />;
}
