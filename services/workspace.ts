import type { Adapters, Unsubscribe } from "@/adapters/types";
import { type ApiClient, createApiClient } from "@/services/api/api-client";
import { NetworkError } from "@/services/api/errors";
import type { Transport } from "@/services/api/transport";
import { AttendanceRecorder } from "@/services/attendance/attendance-recorder";
import type { DeviceStatus } from "@/services/device-status";
import { startFileCleanup } from "@/services/files/file-cleanup";
import { FileExporter } from "@/services/files/file-exporter";
import { FileTransfer } from "@/services/files/file-transfer";
import { getMemberDirectories, type MemberDirectories } from "@/services/files/member-directories";
import { Inbox } from "@/services/notifications/inbox";
import type { ConflictNotice } from "@/services/outbox/conflict-notices";
import { findNextItem, findNextUpload } from "@/services/outbox/dependencies";
import { Outbox } from "@/services/outbox/outbox";
import { OutboxQueue } from "@/services/outbox/outbox-queue";
import { OutboxSender } from "@/services/outbox/outbox-sender";
import { sendItem } from "@/services/outbox/send-item";
import { getUploadPhotoId } from "@/services/outbox/upload-items";
import { PhotoStore } from "@/services/photos/photo-store";
import { EventConnection } from "@/services/realtime/event-connection";
import type { ServerClock } from "@/services/server-clock";
import type { Credentials } from "@/services/session/credentials";
import { getMemberPrefix, listKeys } from "@/services/storage/storage-keys";
import { StoredCollection } from "@/services/storage/stored-collection";
import { Downloader } from "@/services/sync/downloader";
import { LocalRecords } from "@/services/sync/local-records";
import { RecordStore } from "@/services/sync/record-store";
import { scheduleSync } from "@/services/sync/schedule-sync";
import { storeResponse } from "@/services/sync/store-response";
import { TeamCache } from "@/services/sync/team-cache";
import { Tracker } from "@/services/tracking/tracker";
import type { Company, Member } from "@/types/entities";
import { type CompanyTime, createCompanyTime } from "@/utils/company-time";

export type WorkspaceEnvironment = {
  adapters: Adapters;
  clock: ServerClock;
  deviceStatus: DeviceStatus;
};

/** The member and company as of sign-in, which stand until the store holds them. */
type Membership = { member: Member; company: Company; credentials: Credentials };

type Draft = { key: string; value: unknown };

/** Everything that belongs to one signed-in member on this phone. */
export class Workspace {
  readonly memberId: string;
  readonly storagePrefix: string;
  readonly api: ApiClient;
  readonly records: LocalRecords;
  readonly teamCache: TeamCache;
  readonly outbox: Outbox;
  readonly queue: OutboxQueue;
  readonly sender: OutboxSender;
  /** Photos have their own sender, so that a slow upload delays nothing unrelated. */
  readonly uploadSender: OutboxSender;
  readonly downloader: Downloader;
  readonly events: EventConnection;
  readonly notices: StoredCollection<ConflictNotice>;
  readonly drafts: StoredCollection<Draft>;
  readonly directories: MemberDirectories;
  readonly transfer: FileTransfer;
  readonly photos: PhotoStore;
  readonly exporter: FileExporter;
  readonly tracker: Tracker;
  readonly attendance: AttendanceRecorder;
  readonly inbox: Inbox;

  private isClosed = false;
  private unsubscribes: Unsubscribe[] = [];

  constructor(
    private readonly environment: WorkspaceEnvironment,
    readonly membership: Membership,
  ) {
    const { adapters, clock, deviceStatus } = environment;
    const { transport } = this;
    const memberPrefix = getMemberPrefix(membership.member.id);
    const store = new RecordStore(adapters, memberPrefix);

    this.memberId = membership.member.id;
    this.storagePrefix = memberPrefix;
    this.api = createApiClient(adapters.config.apiUrl, transport);
    this.directories = getMemberDirectories(adapters.files, this.memberId);
    this.transfer = new FileTransfer(adapters.files, transport);
    this.photos = new PhotoStore(adapters, this.transfer, this.directories);
    this.exporter = new FileExporter(adapters, this.transfer, this.directories.exports);
    this.queue = new OutboxQueue(adapters, clock, memberPrefix, this.photos.isUnsent);
    this.outbox = new Outbox(this.queue);
    this.records = new LocalRecords(store, this.queue);
    this.teamCache = new TeamCache(adapters, memberPrefix);
    this.notices = new StoredCollection(adapters, `${memberPrefix}notices/`, ({ id }) => id);
    this.drafts = new StoredCollection(adapters, `${memberPrefix}drafts/`, ({ key }) => key);
    this.downloader = new Downloader({ adapters, clock, transport, store, memberPrefix });
    const senderOptions = {
      queue: this.queue,
      crashReporter: adapters.crashReporter,
      isOnline: () => deviceStatus.getState().isOnline,
    };
    this.sender = new OutboxSender({
      ...senderOptions,
      findNextItem,
      sendItem: (item) => sendItem(transport, item),
      storeResponse: (item, records) => storeResponse(this, store, item, records),
    });
    this.uploadSender = new OutboxSender({
      ...senderOptions,
      findNextItem: findNextUpload,
      sendItem: async (item) => {
        await this.photos.uploadPhoto(getUploadPhotoId(item));
        return { records: {}, recordId: item.recordId };
      },
    });
    this.tracker = new Tracker(environment, this);
    this.attendance = new AttendanceRecorder(environment, this);
    this.events = new EventConnection({
      adapters,
      getAccessToken: () => membership.credentials.getAccessToken(),
      onAuthenticationClose: () => void this.downloader.pull(),
    });
    this.inbox = new Inbox(environment, this);
  }

  /** Sends as this member. Any success queues again the items that failed for network errors. */
  readonly transport: Transport = async (request) => {
    const text = await this.membership.credentials.send(request);
    if (this.isClosed) throw new NetworkError("Response ignored: the workspace is closed");
    this.queue
      .retry((item) => item.lastError?.kind === "network")
      .catch(this.environment.adapters.crashReporter.reportError);
    return text;
  };

  getMember(): Member {
    const { member } = this.membership;
    return this.records.getSnapshot("members").recordsById.get(member.id) ?? member;
  }

  getCompany(): Company {
    const { company } = this.membership;
    return this.records.getSnapshot("companies").recordsById.get(company.id) ?? company;
  }

  getCompanyTime(): CompanyTime {
    return createCompanyTime(this.getCompany().utcOffsets);
  }

  /** Reads what the first screen needs from storage, then starts syncing. */
  async open(): Promise<void> {
    await Promise.all([
      this.queue.load(),
      this.notices.load(),
      this.drafts.load(),
      this.photos.load(),
      this.downloader.load(),
      this.records.load("companies"),
      this.records.load("members"),
    ]);
    const { adapters, deviceStatus } = this.environment;
    this.unsubscribes = [startFileCleanup(this, adapters), scheduleSync(this, deviceStatus)];
    this.tracker.open();
    this.inbox.open();
  }

  /** Sends what is waiting and downloads what has changed, without awaiting photos. Never rejects. */
  async synchronize(): Promise<void> {
    void this.uploadSender.flushNow();
    await Promise.all([this.sender.flushNow(), this.downloader.pull()]);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    this.teamCache.queryClient.clear();
    await Promise.all([this.tracker.close(), this.inbox.close()]);
  }

  /** Deletes everything that this member stored on the phone, the outbox included. */
  async erase(): Promise<void> {
    const { storage, files } = this.environment.adapters;
    await Promise.all(Object.values(this.directories).map((uri) => files.deleteDirectory(uri)));
    await storage.multiRemove(await listKeys(storage, this.storagePrefix));
  }
}
