import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileAdapter } from "../files";

const SHARE_DIRECTORY = "shared";
/** The others belong to expo-image-picker, expo-image-manipulator and expo-audio (Android, iOS). */
const TEMPORARY_DIRECTORIES = [
  SHARE_DIRECTORY,
  "ImagePicker",
  "ImageManipulator",
  "Audio",
  "ExpoAudio",
];

// iOS copies the document directory into backups, but not the cache.
const getDirectory = (): Directory => new Directory(Paths.cache, "downloads");
const getFile = (fileName: string): File => new File(getDirectory(), fileName);
const getSharedFile = (fileName: string): File => new File(Paths.cache, SHARE_DIRECTORY, fileName);

function removeDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Call at launch: a process that was killed leaves its photos, recordings and exports behind. */
export async function removeAllTemporaryFiles(): Promise<void> {
  for (const name of TEMPORARY_DIRECTORIES) removeDirectory(new Directory(Paths.cache, name));
}

export const files: FileAdapter = {
  async download(url, headers, fileName) {
    getDirectory().create({ idempotent: true });
    // Android leaves a partial file when a download fails, so it gets its name only when whole.
    const partialFile = getFile(`${fileName}.partial`);
    await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    await partialFile.move(getFile(fileName), { overwrite: true });
    return getFile(fileName).uri;
  },
  async findDownload(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  async removeDownload(fileName) {
    for (const file of [getFile(fileName), getSharedFile(fileName)]) {
      if (file.exists) file.delete();
    }
  },
  async removeAllDownloads() {
    removeDirectory(getDirectory());
    await removeAllTemporaryFiles();
  },
  async removeTemporaryFile(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async share(fileName, mimeType) {
    // On Android the receiving app may read the file later, so it stays until the next launch.
    new Directory(Paths.cache, SHARE_DIRECTORY).create({ idempotent: true });
    const sharedFile = getSharedFile(fileName);
    await getFile(fileName).move(sharedFile, { overwrite: true });
    await shareAsync(sharedFile.uri, { mimeType });
  },
  async appendUpload(form, field, source) {
    // React Native's FormData streams a file from `{uri, name, type}`, which the DOM types omit.
    form.append(field, source as unknown as Blob);
  },
};
