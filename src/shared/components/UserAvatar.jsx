import { View } from "react-native";
import { teamGradients } from "../theme/tokens";
import { GradientFill } from "./GradientFill";
import { RemoteImage } from "./RemoteImage";
import { Typography } from "./Typography";
/** @import { UserSummary } from "../http/schema" */

const INITIAL_GRADIENTS = Object.values(teamGradients);
const CLAN_TAG_PATTERN = /^\[.*?\]\W*(?=.)/;

/**
 * The hat extends 0.36 × size above the avatar, so the parent must not clip it.
 *
 * @param {{ user: Pick<UserSummary, "username" | "avatarUrl" | "hatUrl">, size?: number }} props
 */
export function UserAvatar({ user, size = 40 }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <RemoteImage
        uri={user.avatarUrl}
        className="size-full items-center justify-center rounded-full bg-controlBackground"
      >
        {!user.avatarUrl && <Initial username={user.username} size={size} />}
      </RemoteImage>
      {Boolean(user.hatUrl) && (
        <RemoteImage
          uri={user.hatUrl}
          contentFit="contain"
          className="absolute"
          style={{ width: 1.08 * size, height: 0.72 * size, left: -0.04 * size, top: -0.36 * size }}
        />
      )}
    </View>
  );
}

function Initial({ username, size }) {
  const [initial] = username.replace(CLAN_TAG_PATTERN, "");
  const gradientIndex = (initial.codePointAt(0) + username.length) % INITIAL_GRADIENTS.length;
  return (
    <>
      <GradientFill colors={INITIAL_GRADIENTS[gradientIndex]} />
      <Typography
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: 0.44 * size, lineHeight: 0.6 * size }}
      >
        {initial.toUpperCase()}
      </Typography>
    </>
  );
}
