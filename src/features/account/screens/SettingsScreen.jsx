import Constants from "expo-constants";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import { ScrollView } from "react-native";
import { useSignOut } from "@features/auth";
import {
  ActionButton,
  confirmAction,
  GroupLabel,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  SignInPlaceholder,
  Typography,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useCurrentUser, useIsModerator } from "@shared/session";
import { useExportAccount } from "../hooks/useAccountMutations";
import { useOwnEmail } from "../hooks/useAccountQueries";

export function SettingsScreen() {
  const user = useCurrentUser();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      {user ? (
        <SettingsList />
      ) : (
        <SignInPlaceholder
          title="Settings are for members"
          message="Sign in to manage your account."
        />
      )}
    </Screen>
  );
}

function SettingsList() {
  const isModerator = useIsModerator();
  const { data: ownEmail } = useOwnEmail();
  const exportMutation = useExportAccount();
  const { mutate: signOut } = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: "Sign out?",
      message: "Your drafts stay on this device.",
      confirmLabel: "Sign out",
      isDestructive: false,
    });
    if (isConfirmed) signOut();
  }

  return (
    <ScrollView contentContainerClassName="px-4 pb-6">
      {isModerator && (
        <RowCard className="mt-2">
          <LinkRow icon={ShieldCheck} label="Staff tools" routeName="Staff" />
        </RowCard>
      )}
      <GroupLabel title="Account" />
      <RowCard>
        <LinkRow
          icon={Mail}
          label="Email"
          description={ownEmail?.email}
          detail={ownEmail?.isVerified === false && "Not verified"}
          detailTone="gold"
          routeName="EmailChange"
        />
        <LinkRow icon={Lock} label="Password" routeName="PasswordChange" />
        <LinkRow icon={Smartphone} label="Signed-in devices" routeName="SessionList" />
      </RowCard>
      <GroupLabel title="Community" />
      <RowCard>
        <LinkRow icon={Bell} label="Notifications" routeName="NotificationPreferences" />
        <LinkRow icon={Ban} label="Blocked members" routeName="BlockedUsers" />
      </RowCard>
      <GroupLabel title="Your data" />
      <RowCard>
        <LinkRow icon={FileText} label="Terms and privacy" routeName="Terms" />
        <ListRow
          isWrite
          icon={Download}
          label="Export my data"
          detail={exportMutation.isPending && "Preparing…"}
          disabled={exportMutation.isPending}
          onPress={exportMutation.mutate}
        />
        <LinkRow icon={Trash} label="Delete my account" tone="danger" routeName="AccountDeletion" />
      </RowCard>
      <ActionButton
        variant="secondary"
        icon={LogOut}
        label="Sign out"
        className="mt-4"
        onPress={confirmSignOut}
      />
      <Typography variant="metadata" tone="textMuted" className="mt-4 text-center">
        Homespawn {Constants.expoConfig?.version}
      </Typography>
    </ScrollView>
  );
}

function LinkRow({ routeName, ...rowProps }) {
  return <ListRow hasChevron onPress={() => openScreen(routeName)} {...rowProps} />;
}
