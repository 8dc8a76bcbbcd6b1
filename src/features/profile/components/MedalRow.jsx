import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { confirmAction, IconButton, Typography } from "@shared/components";
import { formatDate, joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { MedalIcon } from "./Thumbnail";

/** `removal` holds the confirmAction request and `onConfirm` of a remove button. Children are other buttons. */
export function MedalRow({ medal, removal, children }) {
  async function confirmRemoval() {
    const { onConfirm, ...request } = removal;
    if (await confirmAction(request)) onConfirm();
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 border-b border-borderSubtle py-3 pl-4 pr-2">
      <MedalIcon medal={medal} size={52} />
      <View className={useIsLargeText() ? "grow basis-3/4" : "flex-1"}>
        <Typography variant="bodyBold">{medal.name}</Typography>
        <Typography variant="footnote" tone="textMuted">
          {joinDetails(medal.description, medal.awardedAt && formatDate(medal.awardedAt))}
        </Typography>
      </View>
      <View className="flex-row">
        {children}
        {removal && (
          <IconButton
            isWrite
            icon={Trash}
            label={`${removal.confirmLabel} ${medal.name}`}
            size={20}
            tone="danger"
            onPress={confirmRemoval}
          />
        )}
      </View>
    </View>
  );
}
