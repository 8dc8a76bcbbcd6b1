import Download from "lucide-react-native/icons/download";
import ExternalLink from "lucide-react-native/icons/external-link";
import {
  ActionButton,
  ListRow,
  QueryBoundary,
  RefreshablePage,
  RowCard,
  Screen,
  ScreenHeader,
  TextSkeleton,
  Typography,
} from "@shared/components";
import { formatDate } from "@shared/format";
import { formatByteCount } from "@shared/formatByteCount";
import { ResourceMenu } from "@shared/forms";
import { openExternalLink } from "@shared/links";
import { MarkupBody } from "@shared/markup";
import { openScreen } from "@shared/navigation";
import { useResourceRow } from "@shared/query";
import { DOWNLOADS } from "../services/catalogResources";
/** @import * as Api from "@shared/http/schema" */

export function DownloadScreen({ navigation, route }) {
  const { downloadId } = route.params;
  const downloadQuery = useResourceRow(DOWNLOADS, downloadId);
  const header = (
    <ScreenHeader isCompact title="Download">
      <ResourceMenu
        resource={DOWNLOADS}
        rowId={downloadId}
        noun="download"
        deleteMessage="An uploaded file is deleted with it."
        onEdit={() => openScreen("DownloadEditor", { downloadId })}
        onDeleted={navigation.goBack}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="blue" header={header}>
      <QueryBoundary query={downloadQuery} skeleton={<TextSkeleton />}>
        {(download) => (
          <RefreshablePage onRefresh={downloadQuery.refetch}>
            <DownloadContent download={download} />
          </RefreshablePage>
        )}
      </QueryBoundary>
    </Screen>
  );
}

/** @param {{ download: Api.Download }} props */
function DownloadContent({ download: { title, version, bodyNodes, file, url, releasedAt } }) {
  return (
    <>
      <Typography role="heading" variant="display">
        {title}
      </Typography>
      <MarkupBody nodes={bodyNodes} tone="textSecondary" />
      <RowCard>
        {Boolean(version) && <ListRow label="Version" detail={version} />}
        <ListRow label="Released" detail={formatDate(releasedAt)} />
        {file && <ListRow label="Size" detail={formatByteCount(file.byteCount)} />}
        {file ? (
          <ListRow label="File" detail={file.name} />
        ) : (
          <ListRow label="Link" description={url} />
        )}
      </RowCard>
      <ActionButton
        icon={file ? Download : ExternalLink}
        label={file ? "Download" : "Open link"}
        onPress={() => openExternalLink(url)}
      />
    </>
  );
}
