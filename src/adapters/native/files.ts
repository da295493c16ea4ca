import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileAdapter } from "../files";

const getDirectory = (): Directory => new Directory(Paths.document, "downloads");
const getFile = (fileName: string): File => new File(getDirectory(), fileName);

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
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  async removeAllDownloads() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
  async removeTemporaryFile(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  share: (fileName, mimeType) => shareAsync(getFile(fileName).uri, { mimeType }),
  async appendUpload(form, field, source) {
    // React Native's FormData streams a file from `{uri, name, type}`, which the DOM types omit.
    form.append(field, source as unknown as Blob);
  },
};
