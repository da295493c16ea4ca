import { File } from "expo-file-system";

import { files } from "./files";

function mockDownload(afterWriting: () => void = () => {}) {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    await (destination as File).write("audio");
    afterWriting();
    return destination as File;
  });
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
