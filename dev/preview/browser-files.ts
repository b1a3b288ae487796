import type { FakeDocument, FakeSharing } from "@/dev/fakes/documents";

/** Opens the browser's file chooser, which Playwright answers on its `filechooser` event. */
export async function chooseDocument(): Promise<FakeDocument | null> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    mimeType: file.type,
    content: new Uint8Array(await file.arrayBuffer()),
  };
}

/** Saves each shared file as a browser download. A PDF is saved as its HTML. */
export function downloadSharedFiles(sharing: FakeSharing): void {
  sharing.state.subscribe(({ files }, previous) => {
    for (const { name, text } of files.slice(previous.files.length)) {
      const href = URL.createObjectURL(new Blob([text]));
      const download = name.replace(/\.pdf$/, ".html");
      Object.assign(document.createElement("a"), { href, download }).click();
    }
  });
}
