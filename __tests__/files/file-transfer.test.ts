import { createFakeAdapters } from "@/dev/fakes";
import { createTransport } from "@/services/api/transport";
import { FileExporter } from "@/services/files/file-exporter";
import { FileTransfer } from "@/services/files/file-transfer";
import { html } from "@/utils/html";

const CSV_EXPORT = { name: "Clients", path: "/clients/export" };

/** The response body is `chunks`. An `Error` among them breaks the connection. */
function createExporter(chunks = [], { status = 200, headers = {} } = {}) {
  const remaining = [...chunks];
  const body = new ReadableStream({
    pull(controller) {
      const chunk = remaining.shift();
      if (chunk instanceof Error) controller.error(chunk);
      else if (chunk) controller.enqueue(new TextEncoder().encode(chunk));
      else controller.close();
    },
  });
  const fetch = jest.fn(
    async () =>
      new Response(body, { status, headers: { "X-Server-Time": "2027-03-01T09:00Z", ...headers } }),
  );
  const { network, ...adapters } = createFakeAdapters({ fetch });
  const transport = createTransport({ apiUrl: "", network, onServerTime: () => {} });
  const transfer = new FileTransfer(adapters.files, transport);
  const exporter = new FileExporter(adapters, transfer, "file:///cache/exports/");
  return {
    exporter,
    files: adapters.files,
    isAborted: () => fetch.mock.calls[0][1].signal.aborted,
    listShared: () => adapters.sharing.state.getState().files,
  };
}

afterEach(() => jest.useRealTimers());

test("a CSV is shared with its byte order mark", async () => {
  const { exporter, listShared } = createExporter(["\ufeffName\r\n", "Épicerie\r\n"]);

  await exporter.shareCsv(CSV_EXPORT);

  expect(listShared()).toEqual([
    { name: "Clients.csv", mimeType: "text/csv", text: "\ufeffName\r\nÉpicerie\r\n" },
  ]);
});

test("a download reports progress after each chunk", async () => {
  const { exporter } = createExporter(["Name\r\n", "a\r\nb\r\nc\r\n"], {
    headers: { "X-Row-Count": "3" },
  });
  const onProgress = jest.fn();

  await exporter.shareCsv({ ...CSV_EXPORT, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test("line breaks inside a cell do not take the progress past 1", async () => {
  const { exporter } = createExporter(['Note\r\n"a\nb"\r\n'], { headers: { "X-Row-Count": "1" } });
  const onProgress = jest.fn();

  await exporter.shareCsv({ ...CSV_EXPORT, onProgress });

  expect(onProgress.mock.calls).toEqual([[1]]);
});

test("a download that keeps arriving outlasts the timeout", async () => {
  jest.useFakeTimers();
  const { exporter, isAborted } = createExporter(["a\n", "b\n", "c\n"], {
    headers: { "X-Row-Count": "2" },
  });

  await exporter.shareCsv({
    ...CSV_EXPORT,
    onProgress: () => jest.advanceTimersByTime(4 * 60_000),
  });

  expect(isAborted()).toBe(false);
});

test("an interrupted download leaves no file", async () => {
  const { exporter, files } = createExporter(["a", new Error("Connection reset")]);

  await expect(exporter.shareCsv(CSV_EXPORT)).rejects.toMatchObject({ name: "NetworkError" });
  expect(await files.listAllUris()).toEqual([]);
});

test("a refused export rejects with the server's code", async () => {
  const { exporter } = createExporter(['{"code":"forbidden"}'], { status: 403 });

  await expect(exporter.shareCsv(CSV_EXPORT)).rejects.toMatchObject({ code: "forbidden" });
});

test("a full disk is not reported as a network error", async () => {
  const { exporter, files } = createExporter(["a"]);
  files.setWriteError(new Error("No space left on device"));

  await expect(exporter.shareCsv(CSV_EXPORT)).rejects.toMatchObject({ name: "StorageError" });
});

test("a PDF's file name has no path characters", async () => {
  const { exporter, listShared } = createExporter();

  await exporter.sharePdf({ name: "../Order #12: Café 50%", body: html`<h1>Order</h1>` });

  expect(listShared()[0].name).toBe("Order 12 Café 50.pdf");
});

test("users' text stays text in a PDF", async () => {
  const { exporter, listShared } = createExporter();

  await exporter.sharePdf({ name: "<b>", body: html`<p>${'<b a="1">&'}</p>` });

  expect(listShared()[0].text).toContain("<p>&#60;b a=&#34;1&#34;&#62;&#38;</p>");
  expect(listShared()[0].text).not.toContain("<b>");
});

test("html joins nested templates and omits empty values", () => {
  const items = [0, "a"].map((value) => html`<i>${value}</i>`);

  expect(html`${items}${null}${false}`.markup).toBe("<i>0</i><i>a</i>");
});
