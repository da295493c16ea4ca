import { encodePhoto } from "./photoFiles";

const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: "file:///photo.jpg" })),
  release: jest.fn(),
};
const mockContext = { renderAsync: async () => mockImage, resize: jest.fn(), release: jest.fn() };

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

test.each([
  { width: 4032, height: 3024, expectedSize: { width: 2048 } },
  { width: 3024, height: 4032, expectedSize: { height: 2048 } },
])("a $width×$height photo is resized on its long edge", async ({ expectedSize, ...size }) => {
  Object.assign(mockImage, size);

  await encodePhoto("file:///photo.heic");

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test("a small photo is encoded again without being enlarged", async () => {
  Object.assign(mockImage, { width: 800, height: 600 });

  await encodePhoto("file:///photo.heic");

  expect(mockContext.resize).not.toHaveBeenCalled();
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});
