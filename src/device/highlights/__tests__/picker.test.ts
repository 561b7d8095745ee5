import { highlightServices } from "..";

const { pickPictures } = highlightServices;

const mockPhone = {
  permission: "undetermined",
  /** What the player picks. Null is backing out. */
  picked: null as object[] | null,
  bitmap: { width: 3000, height: 4000 },
  requests: [] as object[],
  held: 0,
};

jest.mock("expo-image-picker", () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
  PermissionStatus: { DENIED: "denied" },
  getMediaLibraryPermissionsAsync: async () => ({ status: mockPhone.permission }),
  async launchImageLibraryAsync(request) {
    mockPhone.requests.push(request);
    return { canceled: mockPhone.picked === null, assets: mockPhone.picked };
  },
}));
jest.mock("expo-image-manipulator", () => {
  function held(object) {
    mockPhone.held++;
    return { ...object, release: () => mockPhone.held-- };
  }
  function manipulate() {
    let size = mockPhone.bitmap;
    const context = held({
      resize({ width }) {
        size = { width, height: Math.round((size.height * width) / size.width) };
        return context;
      },
      async renderAsync() {
        const name = `file:///${size.width}x${size.height}`;
        return held({
          ...size,
          saveAsync: async ({ format, compress }) => ({ uri: `${name}@${compress}.${format}` }),
        });
      },
    });
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
});
jest.mock("../../system/files", () => ({ fileAt: (uri, name, mimeType) => ({ uri, name, mimeType }) }));

const HIGHLIGHT = { most: 1, shrink: { longestSide: 1600, quality: 0.8 } };

beforeEach(() => Object.assign(mockPhone, { permission: "undetermined", picked: null, requests: [] }));

it("opens no picker when photos are denied", async () => {
  mockPhone.permission = "denied";
  expect(await pickPictures(HIGHLIGHT)).toBe("denied");
  expect(mockPhone.requests).toEqual([]);
});

it("gives nothing when the player backs out", async () => {
  expect(await pickPictures(HIGHLIGHT)).toEqual([]);
  expect(mockPhone.requests).toMatchObject([{ allowsMultipleSelection: false }]);
});

it("hands screenshots over untouched and in the order picked, with a name even if they came without", async () => {
  mockPhone.picked = [
    { uri: "file:///b.png", fileName: "b.png", mimeType: "image/png" },
    { uri: "file:///a", fileName: null },
  ];
  expect(await pickPictures({ most: 20 })).toEqual([
    { uri: "file:///b.png", name: "b.png", mimeType: "image/png" },
    { uri: "file:///a", name: "Picture", mimeType: null },
  ]);
  expect(mockPhone.requests).toMatchObject([
    { allowsMultipleSelection: true, selectionLimit: 20, preferredAssetRepresentationMode: "compatible" },
  ]);
});

it.each([
  [3000, 4000, "1200x1600"],
  [4000, 3000, "1600x1200"],
  [800, 600, "800x600"],
])("copies a %i by %i photo as a JPEG of %s, and frees its bitmaps", async (width, height, size) => {
  mockPhone.bitmap = { width, height };
  mockPhone.picked = [{ uri: "file:///photo.heic", width: height, height: width }];
  expect(await pickPictures(HIGHLIGHT)).toMatchObject([
    { uri: `file:///${size}@0.8.jpeg`, mimeType: "image/jpeg" },
  ]);
  expect(mockPhone.held).toBe(0);
});
