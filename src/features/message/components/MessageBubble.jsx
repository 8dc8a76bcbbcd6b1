import { Pressable, View } from "react-native";
import { AdAttachment } from "@features/marketplace";
import { LONG_PRESS_DELAY_MS } from "@shared/components";
import { ImageGrid } from "@shared/images";

/** The frame of a sent or pending message. Children are its text, if it has any. */
export function MessageBubble({
  isOwn,
  isHighlighted = false,
  images,
  adId,
  onLongPress,
  children,
}) {
  const surface = isOwn
    ? "rounded-br-badge bg-accentTint"
    : "rounded-bl-badge bg-controlBackground";
  const border = isHighlighted ? "border-gold" : "border-borderSubtle";
  return (
    <View
      className={`max-w-[84%] gap-1 ${isOwn ? "items-end self-end" : "items-start self-start"}`}
    >
      {adId && <AdAttachment adId={adId} className="w-64 max-w-full" />}
      {images.length > 0 && (
        <View className="w-60 max-w-full">
          <ImageGrid images={images} onLongPress={onLongPress} />
        </View>
      )}
      {children && (
        <Pressable
          className={`max-w-full rounded-hero border px-3.5 py-2.5 ${surface} ${border}`}
          accessibilityActions={onLongPress && [{ name: "longpress", label: "Message actions" }]}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onAccessibilityAction={onLongPress}
          onLongPress={onLongPress}
        >
          {children}
        </Pressable>
      )}
    </View>
  );
}
