import { beforeEach, expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { contractEndpoints } from "@/shared/contracts";
import { queueEndpoints } from "@/shared/queue";
import { addUser } from "@/tests/fake-api/subjects/accounts";
import { api, choose, doesNotSee, fill, newClient, openAs, restart, sees, tap } from "./app";
import { phone } from "./phone";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri) => ({ renderAsync: async () => ({ saveAsync: async () => ({ uri: `${uri}.jpg` }) }) }),
  },
}));

beforeEach(() => void jest.clearAllMocks());

function mockPickedFile(name: string, mimeType: string, size = 1000) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ name, mimeType, size, uri: `file:///${name}` }] });
}

function createClientWithContract() {
  const client = newClient();
  const { id } = api.call(client, contractEndpoints.create);
  api.call(client, contractEndpoints.upload, { params: { id } });
  return { client, id };
}

test("a published contract shows the ready status with findings and reasons", async () => {
  const { client, id } = createClientWithContract();
  const adviser = addUser(api, { role: "adviser" });
  const [params] = api.call(adviser, queueEndpoints.list).items;
  api.call(adviser, queueEndpoints.claim, { params });
  api.call(adviser, queueEndpoints.publish, { params });

  await openAs(client, `/contracts/${id}`);
  await sees("Your report is ready");
  await tap("See the report");
  await sees("The liability limit will not cover a serious injury");
  await sees(/you would pay 8M\sCZK yourself/);
});

test("the file picker opens when camera access is denied", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  mockPickedFile("smlouva.pdf", "application/pdf");
  await openAs(newClient(), "/contracts");
  await tap("Add contract");
  await tap("Take a photo");
  await sees("smlouva.pdf");
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("several photos become the pages of one contract", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValueOnce({ assets: [{ uri: "file:///1.jpg" }] })
    .mockResolvedValueOnce({ assets: [{ uri: "file:///2.jpg" }] });
  // Node's FormData rejects the `{ uri }` parts that React Native's accepts.
  jest.spyOn(FormData.prototype, "append").mockReturnValue(undefined);
  const client = newClient();
  await openAs(client, "/contracts/add");
  await tap("Take a photo");
  await tap("Add a page");
  await tap("Upload and check");
  await sees("An adviser is checking it");
  expect(api.call(client, contractEndpoints.list).items).toMatchObject([{ pageCount: 2 }]);
});

async function startRemovingFirstOfTwoPages() {
  const { client, id } = createClientWithContract();
  api.call(client, contractEndpoints.upload, { params: { id } });
  await openAs(client, `/contracts/${id}`);
  await tap("Remove File 1");
  await sees("Remove page 1?");
}

test("a page is removed after the confirmation", async () => {
  await startRemovingFirstOfTwoPages();
  await tap("Remove");
  await sees("File 2");
  doesNotSee("File 1");
});

test("cancelling the confirmation keeps the page", async () => {
  await startRemovingFirstOfTwoPages();
  await tap("Cancel");
  await sees("File 1");
});

test("a HEIC file is converted to JPEG on the phone", async () => {
  mockPickedFile("IMG_0412.HEIC", "image/heic");
  await openAs(newClient(), "/contracts/add");
  await tap("Choose a file");
  await sees("IMG_0412.jpg");
});

test("a file over 20 MB is refused before it is uploaded", async () => {
  mockPickedFile("velká.pdf", "application/pdf", 21 * 2 ** 20);
  await openAs(newClient(), "/contracts/add");
  await tap("Choose a file");
  await sees("velká.pdf is larger than 20 MB.");
  doesNotSee("Upload and check");
});

test("offline, the cached list and the banner are shown and Add is disabled", async () => {
  await openAs(createClientWithContract().client, "/contracts");
  api.outage = "unreachable";
  phone.isConnected = false;
  await restart("/contracts");
  await sees("Pojišťovna Vltavín");
  await sees("You are offline. Showing saved data.");
  expect(screen.getByRole("button", { name: "Add contract" })).toBeDisabled();
});

test("a signature drawn by touch is sent with the request", async () => {
  await openAs(newClient({}, { birthDate: "1990-05-17" }), "/contracts/requests/new");
  await tap("Insurer: Choose");
  await choose("Pojišťovna Vltavín");
  await tap("Continue");
  await tap("Tap to sign");
  const pad = screen.getByLabelText("Signature area");
  fireEvent(pad, "layout", { nativeEvent: { layout: { width: 350 } } });
  fireEvent(pad, "responderGrant", { nativeEvent: { locationX: 20, locationY: 100 } });
  fireEvent(pad, "responderMove", { nativeEvent: { locationX: 400, locationY: 60 } });
  await tap("Done");
  await tap("Send the request");
  await sees("Request received");
});

test("a typed name signs the request", async () => {
  const client = newClient({}, { birthDate: "1990-05-17" });
  await openAs(client, "/contracts/requests/new?provider=Pojišťovna Vltavín");
  await tap("Continue");
  await fill({ "Cannot draw? Sign by typing your full name": client.fullName });
  await tap("Send the request");
  await sees("Request received");
});
