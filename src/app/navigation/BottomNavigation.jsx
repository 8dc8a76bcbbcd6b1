import Menu from "lucide-react-native/icons/menu";
import { View } from "react-native";
import { NotificationBell } from "@features/notification";
import { Icon, IconButton, LogoMark, PressableArea, Typography } from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { useIsTablet } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { tabs } from "./tabs";

/** The tab bar of a phone, and the navigation rail of a tablet. */
export function BottomNavigation({ state, navigation, insets }) {
  const isTablet = useIsTablet();

  function selectTab(route) {
    playHaptic("selection");
    // The selected tab's stack listens for this event and pops to its first screen.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      tab={tabs[index]}
      isSelected={index === state.index}
      className={isTablet ? "w-full" : "flex-auto"}
      onPress={() => selectTab(route)}
    />
  ));

  if (isTablet) {
    return (
      <View
        className="items-center gap-6 border-r border-borderSubtle bg-tabBarBackground"
        style={{
          width: 84 + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top + 16,
          paddingBottom: insets.bottom + 16,
        }}
      >
        <LogoMark size={40} />
        <View role="tablist" className="w-full flex-1 gap-3">
          {tabButtons}
        </View>
        <NotificationBell tone="textMuted" />
        <IconButton
          icon={Menu}
          label="All sections"
          tone="textMuted"
          onPress={() => openScreen("Menu")}
        />
      </View>
    );
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-borderSubtle bg-tabBarBackground"
      style={{
        paddingBottom: Math.max(insets.bottom, 4),
        paddingLeft: insets.left + 4,
        paddingRight: insets.right + 4,
      }}
    >
      {tabButtons}
    </View>
  );
}

function TabButton({ tab, isSelected, className, onPress }) {
  return (
    <PressableArea
      role="tab"
      aria-selected={isSelected}
      className={`min-h-[49px] items-center pt-1.5 ${className}`}
      onPress={onPress}
    >
      <View
        className={`h-[30px] w-14 items-center justify-center rounded-full ${isSelected ? "bg-accentTint" : "bg-transparent"}`}
      >
        <Icon icon={tab.icon} tone={isSelected ? "textAccent" : "textMuted"} />
        {tab.Badge && (
          <View className="absolute -top-1 left-8">
            <tab.Badge />
          </View>
        )}
      </View>
      <Typography variant="tabLabel" tone={isSelected ? "text" : "textMuted"} numberOfLines={1}>
        {tab.label}
      </Typography>
    </PressableArea>
  );
}
