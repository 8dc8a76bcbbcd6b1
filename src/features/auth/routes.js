import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { SignInScreen } from "./screens/SignInScreen";

export const authRoutes = [
  { name: "SignIn", component: SignInScreen, path: "sign-in", options: SLIDE_UP_OPTIONS },
];
