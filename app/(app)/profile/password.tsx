import type { ReactElement } from "react";

import { PasswordForm } from "@/components/profile/PasswordForm";

export default function ChangePasswordScreen(): ReactElement {
  return <PasswordForm />;
}
