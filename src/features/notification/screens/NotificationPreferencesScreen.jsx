import BellOff from "lucide-react-native/icons/bell-off";
import { Linking, ScrollView } from "react-native";
import {
  ActionButton,
  Card,
  GroupLabel,
  ListRow,
  QueryBoundary,
  RowCard,
  Screen,
  ScreenHeader,
  SignInPlaceholder,
  SwitchRow,
} from "@shared/components";
import { requireWriteAccess, useCurrentUser } from "@shared/session";
import { useSetNotificationPreference } from "../hooks/useNotificationMutations";
import { useNotificationPreferences } from "../hooks/useNotificationQueries";
import { usePushPermission } from "../hooks/usePushRegistration";
import { NOTIFICATION_TYPES } from "../services/notificationTypes";

export function NotificationPreferencesScreen() {
  const isSignedIn = useCurrentUser() !== null;
  return (
    <Screen header={<ScreenHeader title="Notification settings" />}>
      {isSignedIn ? (
        <PreferenceList />
      ) : (
        <SignInPlaceholder
          title="Choose what reaches you"
          message="Sign in to change these settings."
        />
      )}
    </Screen>
  );
}

function PreferenceList() {
  const query = useNotificationPreferences();
  const isDenied = usePushPermission() === false;
  const { mutate: setPreference } = useSetNotificationPreference();
  return (
    <QueryBoundary query={query}>
      {({ disabledTypes }) => (
        <ScrollView contentContainerClassName="px-4 pb-6">
          {isDenied && <PermissionNotice />}
          <GroupLabel title="Notify me about" />
          <RowCard>
            {Object.entries(NOTIFICATION_TYPES).map(([type, { icon, preferenceLabel }]) => (
              <SwitchRow
                key={type}
                icon={icon}
                label={preferenceLabel}
                value={!disabledTypes.includes(type)}
                onChange={(isEnabled) => requireWriteAccess() && setPreference({ type, isEnabled })}
              />
            ))}
          </RowCard>
        </ScrollView>
      )}
    </QueryBoundary>
  );
}

function PermissionNotice() {
  return (
    <Card className="mt-2 pb-4 pt-2">
      <ListRow
        icon={BellOff}
        tone="gold"
        label="Alerts are off on this device"
        description="You’ll still find everything behind the bell in the app."
      />
      <ActionButton
        variant="secondary"
        label="Open Settings"
        className="mx-4 mt-1"
        onPress={() => Linking.openSettings()}
      />
    </Card>
  );
}
