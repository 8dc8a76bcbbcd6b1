import { Icon, RemoteImage } from "@shared/components";

/** A square image, or `icon` when there is none. */
export function Thumbnail({ uri, icon, size = 28 }) {
  return (
    <RemoteImage
      uri={uri}
      className="items-center justify-center rounded-badge"
      style={{ width: size, height: size }}
    >
      {!uri && <Icon icon={icon} size={0.7 * size} tone="textAccent" />}
    </RemoteImage>
  );
}
