import { router } from "expo-router";

/** Pops the stack. A screen opened by a link has no history, so it goes to the landing screen. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
