import { formatByteCount } from "./formatByteCount";

test.each([
  [0, "0 B"],
  [1023, "1,023 B"],
  [1024, "1 KB"],
  [4404019, "4.2 MB"],
  [2 * 1024 ** 3, "2 GB"],
])("%d bytes are %s", (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
