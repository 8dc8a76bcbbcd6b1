import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import VeteranMedal from "@shared/assets/medal-veteran.svg";
import { ActionButton, LogoMark, Screen, Typography } from "@shared/components";
import { continueAsGuest } from "@shared/session";
import { AccountLinks } from "../components/AccountLinks";
import { SignInBackdrop } from "../components/SignInBackdrop";
import { SignInForm } from "../components/SignInForm";

// Keeps the Sign in button above the keyboard while the password is typed.
const KEYBOARD_CLEARANCE = 96;

export function SignInScreen({ navigation }) {
  const leaveScreen = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace("Tabs");

  function enterAsGuest() {
    continueAsGuest();
    leaveScreen();
  }

  return (
    <Screen backdrop={<SignInBackdrop />}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="w-full max-w-[440px] grow justify-end gap-3 self-center p-6 pt-16">
          <View className="mb-6 items-center">
            <LogoMark size={76} />
            <Typography role="heading" variant="wordmarkLarge" className="px-2">
              HOMESPAWN
            </Typography>
            <Typography tone="textSecondary" className="text-center">
              Same crew. Same server. Since 2002.
            </Typography>
          </View>
          <SignInForm onSignedIn={leaveScreen} />
          <ActionButton variant="secondary" label="Look around as a guest" onPress={enterAsGuest} />
          <AccountLinks />
          <View className="flex-row items-center gap-3">
            <VeteranMedal width={40} height={40} />
            <View className="flex-1">
              <Typography variant="label">Been away for years?</Typography>
              <Typography variant="footnote" tone="textSecondary">
                Your archived profile is still here, and your old password still works.
              </Typography>
            </View>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
