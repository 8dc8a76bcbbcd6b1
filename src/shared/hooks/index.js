export { useIsLargeText, useIsShortWindow, useIsTablet } from "./layout";
export { useAndroidBack } from "./useAndroidBack";
export { useDisclosure } from "./useDisclosure";
export { useIsSmallPhone } from "./useIsSmallPhone";
export { useNow } from "./useNow";
export { useRouteTabs } from "./useRouteTabs";
export { parseSearchQuery, useSearchQuery } from "./useSearchQuery";
