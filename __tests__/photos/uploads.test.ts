import {
  advanceTime,
  createIdentity,
  exhaustAttempts,
  startPhone,
} from "@/__tests__/support/sync-phone";
import { countRecords } from "@/services/outbox/outbox-item";
import { getPhotoId } from "@/utils/photo-url";

const REFUSAL = { type: "refuse", status: 422, code: "image_invalid" };
const SLOW_RESPONSE = { type: "delay", delayMs: 120_000 };

let phone;

beforeEach(async () => {
  phone = await startPhone();
});

afterEach(() => phone.workspace?.close());

async function takePhoto() {
  const [uri] = await phone.adapters.camera.takePhoto();
  return phone.workspace.photos.addPhoto(uri);
}

async function createExpense(fields = {}) {
  return phone.create("expenses", { receiptUrl: await takePhoto(), ...fields });
}

const listPostedPaths = () => phone.server.listRequests("POST *").map(({ path }) => path);
const listFiles = () => phone.adapters.files.listAllUris();
const loadImage = (url) => phone.workspace.photos.loadImageUri(getPhotoId(url));

describe("sending", () => {
  test("a photo is uploaded under the id in its URL, before its record", async () => {
    const { receiptUrl } = await createExpense();

    expect(listPostedPaths()).toEqual(["/media", "/expenses"]);
    const [{ body }] = phone.server.listRequests("POST /media");
    expect(body).toMatchObject({ id: getPhotoId(receiptUrl), file: { type: "image/jpeg" } });
  });

  test("an expense with its receipt counts as one pending record", async () => {
    await phone.setOffline(true);

    await createExpense();

    expect([phone.items.length, countRecords(phone.items)]).toEqual([2, 1]);
  });

  test("a photo that two items hold is uploaded once", async () => {
    await phone.setOffline(true);
    const expense = await createExpense();
    await phone.update("expenses", expense, { receiptUrl: expense.receiptUrl });

    await phone.setOffline(false);

    expect(phone.server.listRequests("POST /media")).toHaveLength(1);
  });

  test("a slow photo does not delay an unrelated record", async () => {
    phone.server.injectFault("POST /media", SLOW_RESPONSE);
    await createExpense();

    await phone.create("orders");

    expect(listPostedPaths()).toEqual(["/media", "/orders"]);
  });

  test("a slow appended photo does not delay a later change to its record", async () => {
    const visit = await phone.create("visits", { photoUrls: [] });
    phone.server.injectFault("POST /media", SLOW_RESPONSE);
    const payload = { photoUrls: [await takePhoto()] };
    await phone.workspace.outbox.runAction({
      entity: "visits",
      label: { title: "Visit" },
      recordId: visit.id,
      path: `/visits/${visit.id}/photos`,
      payload,
      changes: [{ entity: "visits", id: visit.id, op: "update", appends: payload }],
    });

    await phone.update("visits", visit, { status: "completed" });

    expect(phone.server.records.get("visits", visit.id).status).toBe("completed");
  });

  test("an upload that takes two minutes succeeds on its first attempt", async () => {
    phone.server.injectFault("POST /media", SLOW_RESPONSE);
    await createExpense();

    await advanceTime(SLOW_RESPONSE.delayMs);

    expect(listPostedPaths()).toEqual(["/media", "/expenses"]);
  });

  test("a photo taken offline is uploaded after a restart", async () => {
    await phone.setOffline(true);
    await createExpense();

    await phone.launch();

    expect(listPostedPaths()).toEqual(["/media", "/expenses"]);
  });

  test("a failed upload keeps its photo and holds back its record", async () => {
    phone.server.injectFault("POST /media", { type: "refuse", status: 500, code: "internal" });
    await createExpense();

    await exhaustAttempts();

    expect(phone.items).toMatchObject([{ op: "upload", isFailed: true }, { attempts: 0 }]);
    expect(await listFiles()).toEqual([expect.stringContaining("/documents/")]);
  });

  test("replacing a refused photo sends its record", async () => {
    phone.server.injectFault("POST /media", REFUSAL, 1);
    const expense = await createExpense();
    const receiptUrl = await takePhoto();

    await phone.update("expenses", expense, { receiptUrl }, { isCorrection: true });

    expect(phone.server.records.get("expenses", expense.id)).toMatchObject({ receiptUrl });
    expect(phone.items).toEqual([]);
  });

  test("a corrected record waits for its new photo", async () => {
    phone.server.injectFault("POST /expenses", { ...REFUSAL, code: "validation_failed" }, 1);
    const { id } = await createExpense();

    await createExpense({ id });

    expect(listPostedPaths()).toEqual(["/media", "/expenses", "/media", "/expenses"]);
  });
});

describe("files", () => {
  test("an unsent photo is shown offline after a restart", async () => {
    await phone.setOffline(true);
    const { receiptUrl } = await createExpense();

    await phone.launch({ isOffline: true });

    expect(await loadImage(receiptUrl)).toMatch(/^data:image\/jpeg/);
  });

  test("an uploaded photo moves to the cache", async () => {
    await createExpense();

    expect(await listFiles()).toEqual([expect.stringContaining("/cache/members/")]);
  });

  test("a cached photo is deleted after a week", async () => {
    await createExpense();
    jest.setSystemTime(new Date("2027-03-09T09:00Z"));

    await phone.launch();

    expect(await listFiles()).toEqual([]);
  });

  test.each(["upload", "create"])("discarding the %s item deletes the photo", async (op) => {
    phone.server.injectFault("POST /media", REFUSAL);
    await createExpense();

    await phone.workspace.queue.discard(phone.items.find((item) => item.op === op));
    await advanceTime();

    expect([phone.items, await listFiles()]).toEqual([[], []]);
  });

  test("the photo of an abandoned form is deleted at the next start", async () => {
    await takePhoto();

    await phone.launch();

    expect(await listFiles()).toEqual([]);
  });

  test("a form draft keeps its photo across a restart", async () => {
    const value = { receiptUrl: await takePhoto() };
    await phone.workspace.drafts.change(() => ({ put: [{ key: "expense/new", value }] }));

    await phone.launch();

    expect(await listFiles()).toHaveLength(1);
  });

  test("another account neither sends nor deletes an unsent photo", async () => {
    await phone.setOffline(true);
    await createExpense();
    await phone.session.signOut();
    phone.server.setIdentity(createIdentity("Ben"));
    await phone.setOffline(false);

    await phone.signIn();

    expect(phone.server.listRequests("POST /media")).toEqual([]);
    expect(await listFiles()).toHaveLength(1);
  });

  test("erasure deletes unsent and cached photos", async () => {
    await createExpense();
    await takePhoto();

    await phone.session.signOut("member_erased");

    expect(await listFiles()).toEqual([]);
  });

  test("a full disk is reported as a storage error", async () => {
    const [uri] = await phone.adapters.camera.takePhoto();
    phone.adapters.files.setWriteError(new Error("No space left on device"));

    await expect(phone.workspace.photos.addPhoto(uri)).rejects.toMatchObject({
      name: "StorageError",
    });
  });
});

describe("downloading", () => {
  const url = `/media/${crypto.randomUUID()}`;

  test("a photo is downloaded once", async () => {
    await Promise.all([loadImage(url), loadImage(url)]);
    await loadImage(url);

    expect(phone.server.listRequests("GET /media/*")).toHaveLength(1);
  });

  test("an expired token is refreshed", async () => {
    phone.server.expireAccessTokens();

    expect(await loadImage(url)).toMatch(/^data:image\/jpeg/);
  });

  test("a captive portal's page is not cached as the photo", async () => {
    phone.server.injectFault("GET /media/*", { type: "captivePortal" });

    await expect(loadImage(url)).rejects.toMatchObject({ name: "NetworkError" });
    expect(await listFiles()).toEqual([]);
  });
});
