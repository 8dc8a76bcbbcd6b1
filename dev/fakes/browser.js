import { Dimensions } from "react-native";
import { maxTextScales, textSizes } from "@shared/theme/tokens";

const TOKEN_KEY = "sessionToken";
const DEFAULT_FONT_SIZE = 16;

export const browserTokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** A browser's FormData takes the file's content, where React Native's takes its URI. */
export async function createBlobUploadPart({ uri, name, mimeType }) {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
}

/** A browser's WebSocket sends no headers. Only the dev server reads the token from the query. */
export function createBrowserSocketClass(token) {
  return class BrowserSocket extends WebSocket {
    constructor(url) {
      super(token ? `${url}?token=${token}` : url);
    }
  };
}

function buildTextScaleRule([sizeName, maxScale]) {
  const [fontSize, lineHeight] = textSizes[sizeName].map(
    (size) => `min(${size / DEFAULT_FONT_SIZE}rem, ${size * maxScale}px)`,
  );
  return `body .text-${sizeName} { font-size: ${fontSize}; line-height: ${lineHeight}; }`;
}

/**
 * Treats the browser's font size as the system text size. react-native-web fixes fontScale at 1
 * and ignores maxFontSizeMultiplier.
 */
export function applyBrowserFontScale() {
  const fontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  Dimensions.get("window").fontScale = fontSize / DEFAULT_FONT_SIZE;

  const styleElement = document.createElement("style");
  styleElement.textContent = Object.entries(maxTextScales).map(buildTextScaleRule).join("\n");
  document.head.append(styleElement);
}
