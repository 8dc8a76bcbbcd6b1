import { getAdapter } from "axios";
import { httpClient } from "@shared/http";
import { createFakePushGateway } from "./fakePushGateway";
import { FakeWebSocket } from "./fakeSocket";

/** Returns services whose functions are Jest mocks or keep their state in memory. */
export function createFakeServices({ apiUrl = "http://api.test", token = null, pushOptions }) {
  let storedToken = token;
  return {
    apiUrl,
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    createSocketClass: () => FakeWebSocket,
    createUploadPart: async ({ name, mimeType }) => new Blob([name], { type: mimeType }),
    documentPicker: {
      pickDocument: jest.fn(async () => ({
        uri: "file:///final.dem",
        name: "final.dem",
        byteCount: 4096,
      })),
    },
    // The content is valid JSON, because fakeServer parses every text body.
    documentUploadAdapter: (config) =>
      getAdapter(httpClient.defaults.adapter)({ ...config, data: "{}" }),
    imagePicker: {
      requestPermission: jest.fn(async () => true),
      pickImages: jest.fn(async () => [
        { uri: "file:///image.jpeg", name: "image.jpeg", mimeType: "image/jpeg" },
      ]),
    },
    pushGateway: createFakePushGateway(pushOptions),
    shareService: { shareLink: jest.fn(async () => {}) },
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async (newToken) => {
        storedToken = newToken;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
  };
}
