import { View } from "react-native";
import { PressableArea, Typography } from "@shared/components";
import { openScreen } from "@shared/navigation";

const LINKS = [
  { label: "Create account", routeName: "Registration" },
  { label: "Forgot password", routeName: "PasswordReset" },
];

export function AccountLinks() {
  return (
    <View className="-my-1 flex-row flex-wrap justify-between gap-x-4">
      {LINKS.map(({ label, routeName }) => (
        <PressableArea
          key={routeName}
          className="min-h-11 justify-center px-1"
          onPress={() => openScreen(routeName)}
        >
          <Typography variant="label" tone="textAccent">
            {label}
          </Typography>
        </PressableArea>
      ))}
    </View>
  );
}
