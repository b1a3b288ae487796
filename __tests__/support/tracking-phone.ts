import { addAttendanceRoutes, getPositionAfter, START_POSITION } from "./attendance-routes";
import { advanceTime, createIdentity, startPhone } from "./sync-phone";

/** A signed-in phone at 09:00 UTC on 1 March 2027, with precise location allowed. */
export async function startTrackingPhone({ utcOffsets = [] } = {}) {
  const identity = createIdentity();
  identity.company.utcOffsets = utcOffsets;
  const phone = await startPhone({ identity });
  const grantPermission = () => phone.adapters.location.state.setState({ permission: "precise" });
  grantPermission();

  return Object.assign(phone, {
    acceptedPings: addAttendanceRoutes(phone.server, identity.member.id),
    isTracking: () => phone.adapters.location.state.getState().trackingNotice !== null,
    getTrackingStatus: () => phone.workspace.tracker.status.getState(),
    async checkIn(position = START_POSITION) {
      await phone.workspace.attendance.checkIn({ ...position, timestamp: Date.now() - 5_000 });
      await advanceTime();
    },
    async checkOut() {
      await phone.workspace.attendance.checkOut();
      await advanceTime();
    },
    async moveTo(stepCount) {
      await advanceTime(1_000);
      phone.adapters.location.state.setState({ position: getPositionAfter(stepCount) });
      await advanceTime();
    },
    async setForeground(isForeground) {
      phone.adapters.lifecycle.setForeground(isForeground);
      await advanceTime();
    },
    async restart(options) {
      await phone.launch(options);
      grantPermission();
      await phone.setForeground(false);
      await phone.setForeground(true);
    },
  });
}
