import type { LocationAdapter, LocationPermission, Position } from "@/adapters/location";

export type LocationProblem = Exclude<LocationPermission, "precise"> | "servicesOff" | "noFix";

export type LocateResult = { position: Position } | { problem: LocationProblem };

/** Returns what prevents precise positions, without showing a system prompt. */
export async function findAccessProblem(
  location: LocationAdapter,
): Promise<LocationProblem | null> {
  // Services come first, because iOS reports the permission as denied while they are off.
  if (!(await location.hasServicesEnabled())) return "servicesOff";
  const permission = await location.getPermission();
  return permission === "precise" ? null : permission;
}

/** Takes one fix. Set `shouldPrompt` only after the user has accepted the disclosure. */
export async function locatePhone(
  location: LocationAdapter,
  { shouldPrompt = false } = {},
): Promise<LocateResult> {
  if (shouldPrompt && (await location.requestPermission()) === "denied") {
    return { problem: "denied" };
  }
  const problem = await findAccessProblem(location);
  if (problem) return { problem };
  const position = await location.getCurrentPosition();
  return position ? { position } : { problem: "noFix" };
}
