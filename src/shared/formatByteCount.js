import { formatNumber } from "./format";

const UNITS = ["B", "KB", "MB", "GB"];
const UNIT_FACTOR = 1024;

/** Returns such as "4.2 MB". */
export function formatByteCount(byteCount) {
  const exponent = Math.max(
    0,
    UNITS.findLastIndex((unit, index) => byteCount >= UNIT_FACTOR ** index),
  );
  return `${formatNumber(Math.round((10 * byteCount) / UNIT_FACTOR ** exponent) / 10)} ${UNITS[exponent]}`;
}
