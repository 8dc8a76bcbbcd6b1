import { configureHttpClient, formatRequestError, httpClient } from "../http";
import { documentUploadAdapter } from "./documentUploadAdapter";

const mockFile = { upload: jest.fn(), delete: jest.fn() };
jest.mock("expo-file-system", () => ({
  File: function File() {
    return mockFile;
  },
}));

function uploadDocument(status, body) {
  configureHttpClient({ apiUrl: "http://api.test", getToken: () => "token" });
  mockFile.upload.mockResolvedValue({ status, headers: {}, body: JSON.stringify(body) });
  return httpClient.post("/uploads/files", "file:///cache/1.dem", {
    adapter: documentUploadAdapter,
    params: { fileName: "finále.dem" },
  });
}

test("sends the name and the session token", async () => {
  await uploadDocument(201, {});

  const [url, { headers }] = mockFile.upload.mock.lastCall;
  expect(url).toBe("http://api.test/uploads/files?fileName=fin%C3%A1le.dem");
  expect(headers.Authorization).toBe("Bearer token");
});

test("returns the parsed response", async () => {
  expect((await uploadDocument(201, { id: "file-1" })).data).toEqual({ id: "file-1" });
});

test("rejects with the server's message", async () => {
  expect(
    await uploadDocument(422, { code: "file_empty", message: "This file is empty" }).catch(
      formatRequestError,
    ),
  ).toBe("This file is empty");
});
