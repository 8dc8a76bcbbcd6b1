import DefaultMedal from "@shared/assets/medal-default.svg";
import { RemoteImage } from "@shared/components";

/** A medal's picture, or the default artwork for one without, such as a tournament's. */
export function MedalIcon({ uri, size }) {
  return (
    <RemoteImage uri={uri} contentFit="contain" style={{ width: size, height: size }}>
      {!uri && <DefaultMedal width={size} height={size} />}
    </RemoteImage>
  );
}
