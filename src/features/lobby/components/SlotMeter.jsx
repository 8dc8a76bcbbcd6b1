import { View } from "react-native";
import { Typography } from "@shared/components";

export function SlotMeter({ lobby: { players, slots } }) {
  return (
    <View
      accessible
      aria-label={`${players.length} of ${slots} slots taken`}
      className="flex-row items-center gap-1"
    >
      {Array.from({ length: slots }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < players.length ? "bg-accent" : "bg-borderSubtle"}`}
        />
      ))}
      <Typography variant="label" className="pl-2">
        {players.length} of {slots}
      </Typography>
    </View>
  );
}
