import BellOff from "lucide-react-native/icons/bell-off";
import { Linking, ScrollView } from "react-native";
import {
  ActionButton,
  Card,
  CardSkeleton,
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
import { NOTIFICATION_GROUPS } from "../services/notificationTypes";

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
  return (
    <QueryBoundary query={query} skeleton={<CardSkeleton />}>
      {({ disabledTypes }) => (
        <ScrollView contentContainerClassName="px-4 pb-6">
          {isDenied && <PermissionNotice />}
          {NOTIFICATION_GROUPS.map((group) => (
            <PreferenceGroup key={group.title} {...group} disabledTypes={disabledTypes} />
          ))}
        </ScrollView>
      )}
    </QueryBoundary>
  );
}

function PreferenceGroup({ title, definitionsByType, disabledTypes }) {
  const { mutate: setPreference } = useSetNotificationPreference();
  return (
    <>
      <GroupLabel title={title} />
      <RowCard>
        {Object.entries(definitionsByType).map(([type, { icon, preferenceLabel }]) => (
          <SwitchRow
            key={type}
            icon={icon}
            label={preferenceLabel}
            value={!disabledTypes.includes(type)}
            onChange={(isEnabled) => requireWriteAccess() && setPreference({ type, isEnabled })}
          />
        ))}
      </RowCard>
    </>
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
