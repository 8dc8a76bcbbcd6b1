import { isRunningInExpoGo, registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { App } from "@app/App";
import { documentPicker } from "@shared/native/documentPicker";
import { documentUploadAdapter } from "@shared/native/documentUploadAdapter";
import { imagePicker } from "@shared/native/imagePicker";
import { createSocketClass } from "@shared/native/socket";
import { tokenStorage } from "@shared/native/tokenStorage";
import { createUploadPart } from "@shared/native/uploadParts";
import { blobUploadAdapter } from "./fakes/blobUploadAdapter";
import {
  applyBrowserFontScale,
  browserTokenStorage,
  createBlobUploadPart,
  createBrowserSocketClass,
} from "./fakes/browser";
import { clipboardShareService } from "./fakes/clipboardShareService";
import { consoleCrashReporter } from "./fakes/consoleCrashReporter";
import { toastPushGateway } from "./fakes/toastPushGateway";

const API_PORT = 8080;
const isBrowser = Platform.OS === "web";
// A phone reaches the API at the address from which it loaded this bundle.
const metroHostname = Constants.expoConfig.hostUri?.split(":")[0] ?? "localhost";

const services = {
  // The browser tests set homespawnApiUrl, since their server listens on a free port.
  apiUrl:
    globalThis.homespawnApiUrl ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${metroHostname}:${API_PORT}`,
  crashReporter: consoleCrashReporter,
  createSocketClass: isBrowser ? createBrowserSocketClass : createSocketClass,
  createUploadPart: isBrowser ? createBlobUploadPart : createUploadPart,
  documentPicker,
  documentUploadAdapter: isBrowser ? blobUploadAdapter : documentUploadAdapter,
  imagePicker,
  // Neither a browser nor Expo Go has a device token of this app.
  pushGateway:
    isBrowser || isRunningInExpoGo()
      ? toastPushGateway
      : require("@shared/native/pushGateway").pushGateway,
  // react-native-share throws on import where its native module is missing.
  shareService:
    isBrowser || isRunningInExpoGo()
      ? clipboardShareService
      : require("@shared/native/shareService").shareService,
  tokenStorage: isBrowser ? browserTokenStorage : tokenStorage,
};

if (isBrowser) {
  applyBrowserFontScale();
}
registerRootComponent(() => <App services={services} />);
