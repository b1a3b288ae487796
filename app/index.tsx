import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { useSession } from "@/hooks/session/use-session";

/** Sends each user to their first screen. A route that fails its guard falls back to this one. */
export default function LandingRedirect(): ReactElement {
  const state = useSession();
  if (state.status === "withoutCompany") return <Redirect href="/get-started" />;
  if (state.status !== "signedIn") return <Redirect href="/sign-in" />;
  return <Redirect href={state.workspace.getMember().role === "rep" ? "/today" : "/live-map"} />;
}
