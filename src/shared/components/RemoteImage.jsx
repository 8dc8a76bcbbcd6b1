import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { buildMediaSource } from "../http";

/** An image that fills the box that className and style give it. Without `uri` the box stays empty. */
export function RemoteImage({ uri, alt = "", className = "", style, children, ...imageProps }) {
  return (
    <View className={`overflow-hidden ${className}`} style={style}>
      {Boolean(uri) && <SourceImage uri={uri} alt={alt} {...imageProps} />}
      {children}
    </View>
  );
}

function SourceImage({ uri, ...imageProps }) {
  const source = useMemo(() => buildMediaSource(uri), [uri]);
  return (
    <Image
      source={source}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
