import EyeOff from "lucide-react-native/icons/eye-off";
import { useEffect } from "react";
import { ActivityIndicator } from "react-native";
import { ActionButton, BottomSheet, FieldError, ListRow, RowCard } from "@shared/components";
import { formatRequestError } from "@shared/http";
import { useIsModerator } from "@shared/session";
import { useCreateReport, useModerateContent } from "../hooks/useModerationMutations";
import { getTargetNoun } from "../services/targetTypes";

const REASONS = [
  "Spam or advertising",
  "Insults or harassment",
  "Hateful or explicit content",
  "Scam, cheats or piracy",
  "Someone’s private details",
  "Something else",
];

/** The report sheet is a route, so that every feature opens it without importing this one. */
export function ReportScreen({ navigation, route }) {
  const { targetType, targetId } = route.params;
  const isModerator = useIsModerator();
  const report = useCreateReport();
  const decision = useModerateContent();
  const isDone = report.isSuccess || decision.isSuccess;

  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <BottomSheet
      isOpen
      title={`Report this ${getTargetNoun(targetType)}`}
      subtitle="Only moderators see who reported it."
      onClose={() => navigation.isFocused() && navigation.goBack()}
    >
      <FieldError message={report.error && formatRequestError(report.error)} />
      <RowCard>
        {REASONS.map((reason) => (
          <ListRow
            key={reason}
            label={reason}
            disabled={report.isPending}
            trailing={
              report.isPending && report.variables.reason === reason && <ActivityIndicator />
            }
            onPress={() => report.mutate({ targetType, targetId, reason })}
          />
        ))}
      </RowCard>
      {isModerator && (
        <ActionButton
          isWrite
          variant="destructive"
          icon={EyeOff}
          label="Hide it now"
          isLoading={decision.isPending}
          onPress={() => decision.mutate({ targetType, targetId, decision: "hide" })}
        />
      )}
    </BottomSheet>
  );
}
