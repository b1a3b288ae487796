import { createStore } from "zustand/vanilla";

import type { Adapters } from "@/adapters/types";
import { type FileTransfer, throwStorageError } from "@/services/files/file-transfer";
import type { MemberDirectories } from "@/services/files/member-directories";
import { getPhotoUrl } from "@/utils/photo-url";

const EXTENSION = ".jpg";

/** One member's photo files: durable until they are uploaded, and cached from then on. */
export class PhotoStore {
  /** The photos that only this phone has. */
  readonly state = createStore(() => ({ unsentIds: [] as readonly string[] }));

  private readonly downloadsById = new Map<string, Promise<void>>();

  constructor(
    private readonly adapters: Adapters,
    private readonly transfer: FileTransfer,
    private readonly directories: MemberDirectories,
  ) {}

  async load(): Promise<void> {
    const entries = await this.adapters.files.listFiles(this.directories.unsentPhotos);
    this.state.setState({ unsentIds: entries.map(({ name }) => name.replace(EXTENSION, "")) });
  }

  readonly isUnsent = (id: string): boolean => this.state.getState().unsentIds.includes(id);

  /** Takes over the file at `sourceUri`, and returns the URL to write into a photo field. */
  async addPhoto(sourceUri: string): Promise<string> {
    const id = this.adapters.createUuid();
    await this.adapters.files.moveFile(sourceUri, this.getUnsentUri(id)).catch(throwStorageError);
    this.state.setState(({ unsentIds }) => ({ unsentIds: [...unsentIds, id] }));
    return getPhotoUrl(id);
  }

  async uploadPhoto(id: string): Promise<void> {
    // The app was killed between an earlier upload and the removal of its outbox item.
    if (!this.isUnsent(id)) return;
    const fileUri = this.getUnsentUri(id);
    await this.transfer.upload("/media", { fileUri, mimeType: "image/jpeg", fields: { id } });
    await this.adapters.files.moveFile(fileUri, this.getCachedUri(id)).catch(throwStorageError);
    this.forgetUnsentPhoto(id);
  }

  async deleteUnsentPhoto(id: string): Promise<void> {
    await this.adapters.files.deleteFile(this.getUnsentUri(id));
    this.forgetUnsentPhoto(id);
  }

  /** Resolves to a URI for an image view. A photo that the phone lacks is downloaded first. */
  async loadImageUri(id: string): Promise<string> {
    const { files } = this.adapters;
    const localUri =
      (await files.findImageUri(this.getUnsentUri(id))) ??
      (await files.findImageUri(this.getCachedUri(id)));
    if (localUri) return localUri;
    await this.downloadPhoto(id);
    return (await files.findImageUri(this.getCachedUri(id)))!;
  }

  private downloadPhoto(id: string): Promise<void> {
    const download =
      this.downloadsById.get(id) ??
      this.transfer
        .download({ path: getPhotoUrl(id), fileUri: this.getCachedUri(id) })
        .finally(() => this.downloadsById.delete(id));
    this.downloadsById.set(id, download);
    return download;
  }

  private forgetUnsentPhoto(id: string): void {
    this.state.setState(({ unsentIds }) => ({ unsentIds: unsentIds.filter((it) => it !== id) }));
  }

  private getUnsentUri(id: string): string {
    return this.directories.unsentPhotos + id + EXTENSION;
  }

  private getCachedUri(id: string): string {
    return this.directories.cachedPhotos + id + EXTENSION;
  }
}
