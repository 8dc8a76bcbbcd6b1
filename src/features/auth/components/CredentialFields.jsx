import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import UserRound from "lucide-react-native/icons/user-round";
import { FormTextField } from "@shared/forms";

export function UsernameField(props) {
  return (
    <FormTextField
      name="username"
      label="Username"
      icon={UserRound}
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      icon={Mail}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      hint="We’ll send a code to it. Other members never see it."
      {...props}
    />
  );
}

export function CurrentPasswordField(props) {
  return (
    <FormTextField
      isPassword
      name="password"
      label="Current password"
      icon={Lock}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <FormTextField
      isPassword
      name="newPassword"
      label="New password"
      icon={Lock}
      autoComplete="new-password"
      hint="At least 8 characters"
      {...props}
    />
  );
}
