import { createContext, useContext } from "react";

/**
 * @typedef {{ uri: string, name: string, mimeType: string }} LocalFile
 *
 * @typedef {object} Services The adapters that an entry point hands to `<App>`.
 * @property {string} apiUrl
 * @property {{ reportError(error: Error): void, setUserId(userId: string | null): void }} crashReporter
 * @property {(token: string | null) => typeof WebSocket} createSocketClass Its sockets authenticate with token.
 * @property {(file: LocalFile) => Promise<unknown>} createUploadPart Returns a value for `FormData.append`.
 * @property {{ requestPermission(): Promise<boolean>, pickImages(maxCount: number): Promise<LocalFile[]> }} imagePicker
 * @property {{ shareLink(link: { title: string, url: string }): Promise<unknown> }} shareService
 * @property {{ getToken(): Promise<string | null>, setToken(token: string): Promise<void>, deleteToken(): Promise<void> }} tokenStorage
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
