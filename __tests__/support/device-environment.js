const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

let canvasKit;

/** Adds the CanvasKit that Skia's Jest mock draws with, loaded once per worker. */
module.exports = class DeviceEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= await initializeCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
