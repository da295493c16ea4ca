import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { files, removeAllTemporaryFiles } from "./files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function mockDownload(afterWriting: () => void = () => {}) {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    await file.write("audio");
    afterWriting();
    return file;
  });
}

async function createRecording(): Promise<File> {
  const directory = new Directory(Paths.cache, "Audio");
  directory.create({ idempotent: true });
  const file = new File(directory, "recording.m4a");
  await file.write("audio");
  return file;
}

async function shareExport(): Promise<File> {
  mockDownload();
  await files.download("https://example.com/export", {}, "export.zip");
  await files.share("export.zip", "application/zip");
  return new File(jest.mocked(shareAsync).mock.calls[0]?.[0] ?? "");
}

beforeEach(() => files.removeAllDownloads());

test("a download can be found again by its name", async () => {
  mockDownload();

  const uri = await files.download("https://example.com/audio", {}, "message.m4a");

  expect(await files.findDownload("message.m4a")).toBe(uri);
});

test("an interrupted download is not found", async () => {
  mockDownload(() => {
    throw new Error("connection lost");
  });

  await expect(files.download("https://example.com/audio", {}, "message.m4a")).rejects.toThrow(
    "connection lost",
  );

  expect(await files.findDownload("message.m4a")).toBeNull();
});

test("removing all downloads leaves none", async () => {
  mockDownload();
  await files.download("https://example.com/audio", {}, "message.m4a");

  await files.removeAllDownloads();

  expect(await files.findDownload("message.m4a")).toBeNull();
});

test("a download is outside the directory that iOS backs up", async () => {
  mockDownload();

  const uri = await files.download("https://example.com/audio", {}, "message.m4a");

  expect(uri.startsWith(Paths.cache.uri)).toBe(true);
});

test("removing all downloads also deletes temporary files", async () => {
  const recording = await createRecording();

  await files.removeAllDownloads();

  expect(recording.exists).toBe(false);
});

test("a temporary file can be deleted by its URI", async () => {
  const recording = await createRecording();

  await files.removeTemporaryFile(recording.uri);

  expect(recording.exists).toBe(false);
});

test("a shared file stays readable after the share sheet closes", async () => {
  const sharedFile = await shareExport();

  expect(sharedFile.exists).toBe(true);
});

test("a shared file is deleted with the temporary files", async () => {
  const sharedFile = await shareExport();

  await removeAllTemporaryFiles();

  expect(sharedFile.exists).toBe(false);
});

test("deleting the temporary files keeps the downloads", async () => {
  mockDownload();
  const uri = await files.download("https://example.com/audio", {}, "message.m4a");

  await removeAllTemporaryFiles();

  expect(await files.findDownload("message.m4a")).toBe(uri);
});

test("a shared file can still be deleted by its name", async () => {
  const sharedFile = await shareExport();

  await files.removeDownload("export.zip");

  expect(sharedFile.exists).toBe(false);
});
