import { useController } from "react-hook-form";
import { View } from "react-native";
import { ChipGroup } from "@shared/components";
import { FormTextField } from "@shared/forms";
import { useGameMapList } from "../hooks/useEsportQueries";

export function MapNameField({ name }) {
  const { field } = useController({ name });
  const gameMaps = useGameMapList().data ?? [];
  return (
    <View>
      <FormTextField name={name} label="Map name" autoCorrect={false} />
      <View className="-mx-4">
        <ChipGroup
          options={gameMaps.map((gameMap) => ({ value: gameMap.name, label: gameMap.name }))}
          value={field.value}
          onChange={field.onChange}
        />
      </View>
    </View>
  );
}
