import AsyncStorage from "@react-native-async-storage/async-storage";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { ChipGroup, PressableArea, Typography } from "../components";

const MAX_RECENT_COUNT = 24;

const SMILEYS_BY_GROUP = {
  smileys:
    "😀 😁 😂 😅 😉 😎 🤓 🤔 😏 😴 😮 😢 😡 🤯 🥳 😇 👍 👎 👏 🙏 💪 👀 🔥 💀 🤝 ❤️ 🤦 🤷 😭 😱 🙄 🤡".split(
      " ",
    ),
  gaming: "🎯 💣 🏆 🍺 🐔 🎮 🎧 🧂 🔪 🔫 🛡️ 💥 💨 🥇 🥈 🥉 🖱️ ⌨️ 🖥️ 💾 🕹️ 🍕 ☕ 🚀".split(" "),
  classic: ":) :D ;) :( :P :o :| 8-) :lol: :cry: :mad: :oops: :roll: :evil: :idea: :beer:".split(
    " ",
  ),
};

const GROUP_OPTIONS = [
  { value: "smileys", label: "Smileys" },
  { value: "recent", label: "Recent" },
  { value: "gaming", label: "Gaming" },
  { value: "classic", label: "Classic" },
];

const useRecentSmileyStore = create(
  persist(() => ({ recentSmileys: [] }), {
    name: "recentSmileys",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const isClassicSmiley = (smiley) => SMILEYS_BY_GROUP.classic.includes(smiley);

export function SmileyGrid({ onSelect }) {
  const [group, setGroup] = useState("smileys");
  const recentSmileys = useRecentSmileyStore((state) => state.recentSmileys);
  const smileys = SMILEYS_BY_GROUP[group] ?? recentSmileys;

  function selectSmiley(smiley) {
    if (!recentSmileys.includes(smiley)) {
      useRecentSmileyStore.setState({
        recentSmileys: [smiley, ...recentSmileys].slice(0, MAX_RECENT_COUNT),
      });
    }
    // The parser reads a classic smiley only as a separate word.
    onSelect(isClassicSmiley(smiley) ? ` ${smiley} ` : smiley);
  }

  return (
    <View className="h-[252px] max-h-[40%] bg-sheetBackground pt-2">
      <ChipGroup options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerClassName="flex-row flex-wrap px-2.5 py-1"
      >
        {smileys.map((smiley) => (
          <PressableArea
            key={smiley}
            className="min-h-12 min-w-[46px] items-center justify-center"
            onPress={() => selectSmiley(smiley)}
          >
            <Typography variant={isClassicSmiley(smiley) ? "label" : "wordmark"}>
              {smiley}
            </Typography>
          </PressableArea>
        ))}
        {smileys.length === 0 && (
          <Typography variant="footnote" tone="textMuted" className="p-2">
            The smileys you use will show up here.
          </Typography>
        )}
      </ScrollView>
    </View>
  );
}
