import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { PasswordResetScreen } from "./screens/PasswordResetScreen";
import { RegistrationScreen } from "./screens/RegistrationScreen";
import { SignInScreen } from "./screens/SignInScreen";

export const authRoutes = [
  { name: "SignIn", component: SignInScreen, path: "sign-in", options: SLIDE_UP_OPTIONS },
  { name: "Registration", component: RegistrationScreen, path: "register" },
  { name: "PasswordReset", component: PasswordResetScreen, path: "reset-password" },
];
