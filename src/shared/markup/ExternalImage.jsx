import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { Card, ListRow, RemoteImage } from "../components";

/** The server accepts addresses that URL rejects, such as one with the port 99999. */
function formatHostname(url) {
  try {
    return new URL(url).hostname;
  } catch {
    return "another site";
  }
}

/** An [img] on another host. It loads only on a tap, since loading reveals the reader's address to that host. */
export function ExternalImage({ url }) {
  const [status, setStatus] = useState("idle");
  if (status === "requested") {
    return (
      <RemoteImage
        uri={url}
        alt="Linked image"
        contentFit="contain"
        className="aspect-[4/3] w-full max-w-[420px] rounded-control bg-controlBackground"
        onError={() => setStatus("failed")}
      />
    );
  }
  const hasFailed = status === "failed";
  return (
    <Card>
      <ListRow
        icon={hasFailed ? ImageOff : ImageIcon}
        label={hasFailed ? "This image didn’t load. Tap to retry" : "Tap to load image"}
        description={`From ${formatHostname(url)}`}
        tone="textSecondary"
        onPress={() => setStatus("requested")}
      />
    </Card>
  );
}
