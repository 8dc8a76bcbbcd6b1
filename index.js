import { registerRootComponent } from "expo";
import { App } from "@app/App";
import { createCrashReporter } from "@shared/native/crashReporter";
import { documentPicker } from "@shared/native/documentPicker";
import { documentUploadAdapter } from "@shared/native/documentUploadAdapter";
import { imagePicker } from "@shared/native/imagePicker";
import { pushGateway } from "@shared/native/pushGateway";
import { shareService } from "@shared/native/shareService";
import { createSocketClass } from "@shared/native/socket";
import { tokenStorage } from "@shared/native/tokenStorage";
import { createUploadPart } from "@shared/native/uploadParts";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");
}

const services = {
  apiUrl,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  createSocketClass,
  createUploadPart,
  documentPicker,
  documentUploadAdapter,
  imagePicker,
  pushGateway,
  shareService,
  tokenStorage,
};

registerRootComponent(() => <App services={services} />);
