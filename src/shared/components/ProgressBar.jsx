import { View } from "react-native";

/** A track that is filled to `fraction`, from 0 to 1. `label` is its accessible name. */
export function ProgressBar({ label, fraction, className = "" }) {
  const percentage = Math.round(100 * Math.min(fraction, 1));
  return (
    <View
      accessible
      role="meter"
      aria-label={`${label}: ${percentage}%`}
      className={`h-1 overflow-hidden rounded-full bg-borderStrong ${className}`}
    >
      <View className="h-full bg-textAccent" style={{ width: `${percentage}%` }} />
    </View>
  );
}
