import { View } from "react-native";
import { LobbyResultRow } from "@features/lobby";

export function UserLobbyRow({ item }) {
  return (
    <View className="border-b border-borderSubtle">
      <LobbyResultRow result={item} />
    </View>
  );
}
