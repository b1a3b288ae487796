import { screen } from "expo-router/testing-library";
import { act, useState } from "react";
import { z } from "zod";

import { renderInWorkspace } from "@/__tests__/support/render-in-workspace";
import { advanceAppTime } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";
import { AddPhotoSheet, PhotoField, PhotoGrid, PhotoListField } from "@/components/photos";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { useRecords } from "@/hooks/records/use-records";

const schema = z.object({ receiptUrl: z.string().nullable(), photoUrls: z.array(z.string()) });
const defaultValues = { receiptUrl: null, photoUrls: [] };
const VISIT = { id: crypto.randomUUID(), photoUrls: [] };
const REMOTE_URLS = [`/media/${crypto.randomUUID()}`, `/media/${crypto.randomUUID()}`];

function Form() {
  const { control } = useDraftForm({ draftKey: "form", schema, defaultValues }).form;
  return (
    <>
      <PhotoField control={control} name="receiptUrl" label="Receipt" addLabel="Add receipt" />
      <PhotoListField control={control} name="photoUrls" label="Photos" maxCount={3} />
    </>
  );
}

function SavedRecord() {
  const [visit] = useRecords("visits").records;
  const [isOpen, setIsOpen] = useState(false);
  if (!visit) return null;
  return (
    <>
      <UnsentChip id={visit.id} />
      <PhotoGrid urls={visit.photoUrls} onAdd={() => setIsOpen(true)} />
      <AddPhotoSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        entity="visits"
        record={visit}
        label={{ title: "Visit" }}
      />
    </>
  );
}

const RemotePhotos = () => <PhotoGrid urls={REMOTE_URLS} />;

const renderForm = (cameraState = {}) =>
  renderInWorkspace(Form, {
    prepare: ({ adapters }) => adapters.camera.state.setState(cameraState),
  });
const listThumbnails = () => screen.queryAllByRole("button", { name: /^View / });

async function addPhoto(addLabel, source = "Take photo") {
  await pressButton(addLabel);
  await pressButton(source);
}

describe("in a form", () => {
  test("a taken photo is shown at once", async () => {
    await renderForm();

    await addPhoto("Add receipt");

    expect(screen.getByLabelText("Photo")).toBeOnTheScreen();
  });

  test("a removed photo can be added again", async () => {
    await renderForm();
    await addPhoto("Add receipt");

    await pressButton("Remove Receipt");

    expect(screen.getByRole("button", { name: "Add receipt" })).toBeOnTheScreen();
  });

  test("the gallery is offered when the camera is denied", async () => {
    await renderForm({ isPermitted: false });
    await addPhoto("Add receipt");
    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();

    await pressButton("Choose from gallery");

    expect(listThumbnails()).toHaveLength(1);
  });

  test("a list takes no more than its limit", async () => {
    await renderForm({ selectionCount: 5 });

    await addPhoto("Add photo", "Choose from gallery");

    expect(listThumbnails()).toHaveLength(3);
    expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
  });

  test("a camera failure is shown", async () => {
    await renderForm({ outcome: "error" });

    await addPhoto("Add receipt");

    expect(screen.getByText("Couldn't add the photo. Try again.")).toBeOnTheScreen();
  });

  test("a photo taken while the app was killed returns to its field", async () => {
    const { remount } = await renderForm({ outcome: "appKill" });
    await addPhoto("Add receipt");

    await remount();

    expect(screen.getByRole("button", { name: "View Receipt" })).toBeOnTheScreen();
  });
});

describe("on a saved record", () => {
  const records = { visits: [VISIT] };

  test("an added photo is appended on the server", async () => {
    const handlers = { "POST /visits/*/photos": {} };
    const { server } = await renderInWorkspace(SavedRecord, { records, handlers });

    await addPhoto("Add photo");

    const [upload, append] = server.listRequests("POST *");
    expect(append.body).toEqual({ photoUrls: [`/media/${upload.body.id}`] });
  });

  test("a failed upload is marked on the photo and on the record", async () => {
    const { server } = await renderInWorkspace(SavedRecord, { records });
    server.injectFault("POST /media", { type: "refuse", status: 422, code: "image_invalid" });

    await addPhoto("Add photo");

    expect(screen.getByLabelText("Couldn't send this photo")).toBeOnTheScreen();
    expect(screen.getByText("Couldn't send")).toBeOnTheScreen();
  });
});

describe("from the server", () => {
  const dropDownloads = ({ server }) => server.injectFault("GET /media/*", { type: "dropRequest" });

  test("the viewer opens at the pressed photo and moves to its neighbour", async () => {
    await renderInWorkspace(RemotePhotos);
    await pressButton("View Photo 2");
    expect(screen.getByText("2 of 2")).toBeOnTheScreen();

    await pressButton("Previous photo");

    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  });

  test("a photo that is unavailable offline loads on reconnection", async () => {
    const { server, adapters } = await renderInWorkspace(RemotePhotos, { prepare: dropDownloads });
    await act(async () => adapters.network.setAirplaneMode(true));
    expect(screen.getAllByLabelText("Photo not available offline")).toHaveLength(2);
    server.clearFaults();

    await act(async () => adapters.network.setAirplaneMode(false));
    await advanceAppTime();

    expect(screen.getAllByLabelText("Photo")).toHaveLength(2);
  });

  test("a failed download can be retried in the viewer", async () => {
    const { server } = await renderInWorkspace(RemotePhotos, { prepare: dropDownloads });
    await pressButton("View Photo 2");
    server.clearFaults();

    await pressButton("Retry");

    expect(screen.queryByText("Couldn't load this photo")).toBeNull();
  });
});
