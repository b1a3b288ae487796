import "@expo/metro-runtime";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

import { mountDesktop } from "./controls/mount";
import { readPreviewOptions } from "./options";

const MIN_DESKTOP_WIDTH = 760;

async function startPreview(): Promise<void> {
  const hasControls = readPreviewOptions().hasControls && window.parent === window;
  if (hasControls && window.innerWidth >= MIN_DESKTOP_WIDTH) {
    mountDesktop();
    return;
  }
  // Skia reads CanvasKit when it is imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { startPhone }: typeof import("./start-phone") = require("./start-phone");
  startPhone({ hasControls });
}

void startPreview();
