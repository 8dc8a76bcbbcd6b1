import { createContext, useContext } from "react";
/** @import { NotificationReference, PushTokenInput } from "./http/schema" */

/**
 * @typedef {{ uri: string, name: string, mimeType: string }} LocalFile
 *
 * @typedef {object} PushGateway The system's notifications. Each `on…` function returns the one that unsubscribes.
 * @property {() => Promise<boolean>} hasPermission
 * @property {() => Promise<void>} requestPermission Shows the system's prompt, if the system still allows one.
 * @property {() => Promise<PushTokenInput>} getDeviceToken
 * @property {(token: PushTokenInput) => Promise<unknown>} register Starts pushes for the current session.
 * @property {() => Promise<void>} unregister Stops pushes and removes the shown notifications.
 * @property {(notification: { identifier: string, title: string, body: string, reference: NotificationReference }) => Promise<unknown>} showNotification Replaces one with the same identifier.
 * @property {(handler: (reference: NotificationReference) => void) => () => void} onReceive Reports pushes that arrive in the foreground.
 * @property {(handler: (reference: NotificationReference) => void) => () => void} onOpen Reports taps, also the one that launched the app.
 *
 * @typedef {object} Services The adapters that an entry point hands to `<App>`.
 * @property {string} apiUrl
 * @property {{ reportError(error: Error): void, setUserId(userId: string | null): void }} crashReporter
 * @property {(token: string | null) => typeof WebSocket} createSocketClass Its sockets authenticate with token.
 * @property {(file: LocalFile) => Promise<unknown>} createUploadPart Returns a value for `FormData.append`.
 * @property {{ pickDocument(mimeType: string): Promise<{ uri: string, name: string, byteCount?: number } | null> }} documentPicker
 * @property {import("axios").AxiosAdapter} documentUploadAdapter Sends the picked document whose URI is the request's data.
 * @property {{ requestPermission(): Promise<boolean>, pickImages(maxCount: number): Promise<LocalFile[]> }} imagePicker
 * @property {PushGateway} pushGateway
 * @property {{ shareLink(link: { title: string, url: string }): Promise<unknown> }} shareService
 * @property {{ getToken(): Promise<string | null>, setToken(token: string): Promise<void>, deleteToken(): Promise<void> }} tokenStorage
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
