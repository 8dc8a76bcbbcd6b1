import { GradientFill, RemoteImage } from "@shared/components";
import { colors, teamGradients } from "@shared/theme/tokens";

const SCRIM_COLORS = ["transparent", colors.backdrop, colors.black];

/** A map's picture, darkened under the children at its bottom. */
export function MapArtwork({ artworkUrl, className, children }) {
  return (
    <RemoteImage uri={artworkUrl} className={`justify-end bg-controlBackground ${className}`}>
      {!artworkUrl && <GradientFill colors={teamGradients.slate} />}
      <GradientFill colors={SCRIM_COLORS} locations={[0.2, 0.65, 1]} direction="down" />
      {children}
    </RemoteImage>
  );
}
