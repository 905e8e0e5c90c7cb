import { createStore } from "zustand/vanilla";

import { memoizeByIdentity } from "../../common/memoize";
import type { Services } from "../../platform/services";
import type { ActiveHousehold } from "../session/logic";

interface PhotoCacheState {
  /** By file name. */
  uris: ReadonlyMap<string, string>;
  /** The codes with which the server refused uploads, by file name. */
  rejectionCodes: ReadonlyMap<string, string>;
}

/** The storage section that marks the files to upload. Like the outbox, it survives a revoked session. */
const UPLOAD_SECTION = "uploads/";

export function getPhotoFileName(household: ActiveHousehold, photoId: string): string {
  return `${household.householdId}_${photoId}.jpg`;
}

function getUploadKey(household: ActiveHousehold, fileName: string): string {
  return `${household.storagePrefix}${UPLOAD_SECTION}${fileName}`;
}

/** The photo files on this device, and which of them the server does not have yet. */
export class PhotoCache {
  readonly store = createStore<PhotoCacheState>(() => ({ uris: new Map(), rejectionCodes: new Map() }));
  /** Files that were picked in this process, which an open editor may hold without a record. */
  readonly draftFileNames = new Set<string>();
  private pendingLoad?: Promise<void>;

  constructor(private readonly services: Services) {}

  load(): Promise<void> {
    this.pendingLoad ??= this.services.photoFiles.listFiles().then(
      (uris) => this.store.setState({ uris }),
      (error: unknown) => {
        this.pendingLoad = undefined;
        throw error;
      },
    );
    return this.pendingLoad;
  }

  /** Stores a new photo and returns its id. It is uploaded once a record refers to it. */
  async addPhoto(household: ActiveHousehold, jpeg: ArrayBuffer): Promise<string> {
    const photoId = this.services.createId();
    const fileName = getPhotoFileName(household, photoId);
    this.draftFileNames.add(fileName);
    await this.writeFile(fileName, jpeg);
    await this.services.storage.setItem(getUploadKey(household, fileName), photoId);
    return photoId;
  }

  async writeFile(fileName: string, jpeg: ArrayBuffer): Promise<void> {
    await this.load();
    const uri = await this.services.photoFiles.writeFile(fileName, jpeg);
    this.store.setState(({ uris }) => ({ uris: new Map(uris).set(fileName, uri) }));
  }

  /** Returns the ids of the household's photos that this user has not uploaded yet. */
  async listUploads(household: ActiveHousehold): Promise<string[]> {
    const { storage } = this.services;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getUploadKey(household, "")));
    return (await storage.multiGet(keys)).flatMap(([, photoId]) => photoId ?? []);
  }

  removeUpload(household: ActiveHousehold, fileName: string): Promise<void> {
    return this.services.storage.multiRemove([getUploadKey(household, fileName)]);
  }

  setRejectionCode(fileName: string, code: string): void {
    this.store.setState(({ rejectionCodes }) => ({
      rejectionCodes: new Map(rejectionCodes).set(fileName, code),
    }));
  }

  /** Removes every file but `usedFileNames`, drafts, and those that any user has yet to upload. */
  async pruneFiles(usedFileNames: readonly string[]): Promise<void> {
    await this.load();
    const uploadFileNames = (await this.services.storage.getAllKeys()).flatMap(
      (key) => key.split(`/${UPLOAD_SECTION}`)[1] ?? [],
    );
    const keptFileNames = new Set([...usedFileNames, ...uploadFileNames, ...this.draftFileNames]);
    for (const fileName of [...this.store.getState().uris.keys()].filter(
      (name) => !keptFileNames.has(name),
    )) {
      await this.services.photoFiles.removeFile(fileName);
      this.store.setState(({ uris }) => ({ uris: new Map([...uris].filter(([name]) => name !== fileName)) }));
    }
  }
}

export const getPhotoCache = memoizeByIdentity((services: Services) => new PhotoCache(services));
