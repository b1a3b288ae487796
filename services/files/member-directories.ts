import type { FilesAdapter } from "@/adapters/files";

export type MemberDirectories = {
  /** Photos that the server does not have yet. */
  unsentPhotos: string;
  /** Copies of photos that the server has. */
  cachedPhotos: string;
  /** PDF and CSV files that were handed to the share sheet. */
  exports: string;
};

export function getMemberDirectories(files: FilesAdapter, memberId: string): MemberDirectories {
  return {
    unsentPhotos: `${files.documentDirectory}members/${memberId}/photos/`,
    cachedPhotos: `${files.cacheDirectory}members/${memberId}/photos/`,
    exports: `${files.cacheDirectory}members/${memberId}/exports/`,
  };
}
