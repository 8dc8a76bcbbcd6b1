import Download from "lucide-react-native/icons/download";
import ExternalLink from "lucide-react-native/icons/external-link";
import Package from "lucide-react-native/icons/package";
import { View } from "react-native";
import {
  Card,
  Icon,
  IconButton,
  PressableArea,
  StaffListScreen,
  Typography,
} from "@shared/components";
import { formatDate, joinDetails } from "@shared/format";
import { formatByteCount } from "@shared/formatByteCount";
import { useIsLargeText } from "@shared/hooks";
import { openExternalLink } from "@shared/links";
import { openScreen } from "@shared/navigation";
import { useResourceList } from "@shared/query";
import { DOWNLOADS } from "../services/catalogResources";
/** @import * as Api from "@shared/http/schema" */

export function DownloadListScreen() {
  return (
    <StaffListScreen
      title="Downloads"
      glow="blue"
      query={useResourceList(DOWNLOADS)}
      emptyState={{
        icon: Download,
        title: "No downloads yet",
        message: "Configs, maps and tools will be listed here.",
      }}
      skeletonClassName="h-[74px]"
      addLabel="New download"
      renderItem={({ item }) => <DownloadRow download={item} />}
      onAdd={() => openScreen("DownloadEditor")}
    />
  );
}

/** @param {{ download: Api.Download }} props */
function DownloadRow({ download: { id, title, version, file, url, releasedAt } }) {
  const isLargeText = useIsLargeText();
  return (
    <Card className="mx-4 mb-2 flex-row items-center pr-3">
      <PressableArea
        className="flex-1 flex-row items-center gap-3 p-3"
        onPress={() => openScreen("Download", { downloadId: id })}
      >
        {!isLargeText && (
          <View className="size-12 items-center justify-center rounded-thumbnail bg-controlBackground">
            <Icon icon={Package} tone="sideCt" />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Typography variant="bodyBold">{title}</Typography>
          <Typography variant="metadata" tone="textMuted">
            {joinDetails(
              version && `Version ${version}`,
              file ? formatByteCount(file.byteCount) : "External link",
              formatDate(releasedAt),
            )}
          </Typography>
        </View>
      </PressableArea>
      <IconButton
        icon={file ? Download : ExternalLink}
        label={`Download ${title}`}
        size={20}
        tone="textAccent"
        surface="selected"
        onPress={() => openExternalLink(url)}
      />
    </Card>
  );
}
