export { useIsLargeText, useIsShortWindow, useIsSmallPhone, useIsTablet } from "./layout";
export { useAndroidBack } from "./useAndroidBack";
export { useDisclosure } from "./useDisclosure";
export { useNow } from "./useNow";
export { useRouteTabs } from "./useRouteTabs";
export { parseSearchQuery, useSearchQuery } from "./useSearchQuery";
