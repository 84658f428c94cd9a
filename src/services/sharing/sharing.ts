/** Closing the share sheet without sharing is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Writes `content` as UTF-8 to the cache directory and opens the share sheet. */
  shareCsvFile(fileName: string, content: string): Promise<void>;
  /** Removes every file that `shareCsvFile` wrote. */
  removeSharedFiles(): Promise<void>;
}
