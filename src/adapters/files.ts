export interface UploadSource {
  uri: string;
  name: string;
  type: string;
}

/** The signed-in member's downloads, addressed by file name. */
export interface FileAdapter {
  /** Replaces any earlier file of that name, and returns the local URI. */
  download: (url: string, headers: Record<string, string>, fileName: string) => Promise<string>;
  findDownload: (fileName: string) => Promise<string | null>;
  /** Also deletes a download that has been shared. */
  removeDownload: (fileName: string) => Promise<void>;
  /** Also deletes every temporary file. */
  removeAllDownloads: () => Promise<void>;
  /** Deletes a file that a picker or an encoder left in the app's cache. Ignores any other URI. */
  removeTemporaryFile: (uri: string) => Promise<void>;
  /** Opens the share sheet. The download becomes a temporary file, which the next launch deletes. */
  share: (fileName: string, mimeType: string) => Promise<void>;
  appendUpload: (form: FormData, field: string, source: UploadSource) => Promise<void>;
}
