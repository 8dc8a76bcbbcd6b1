import { useId } from "react";
import { View } from "react-native";
import { Circle, Defs, LinearGradient, Path, Stop, Svg } from "react-native-svg";
import { colors, logoGradient } from "../theme/tokens";

const OUTLINE =
  "M43 7Q48 3 53 7L86 34Q89 36.5 89 41V81Q89 90 80 90H16Q7 90 7 81V41Q7 36.5 10 34ZM51.5 30.26V42H44.5V30.26A24 24 0 0 0 24.26 50.5H36V57.5H24.26A24 24 0 0 0 44.5 77.74V66H51.5V77.74A24 24 0 0 0 71.74 57.5H60V50.5H71.74A24 24 0 0 0 51.5 30.26Z";

export function LogoMark({ size }) {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={logoGradient[0]} />
            <Stop offset={1} stopColor={logoGradient[1]} />
          </LinearGradient>
        </Defs>
        <Path d={OUTLINE} fill={`url(#${gradientId})`} fillRule="evenodd" />
        <Circle cx={48} cy={54} r={5} fill={colors.text} />
      </Svg>
    </View>
  );
}
