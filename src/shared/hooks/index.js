export { useIsLargeText, useIsTablet } from "./layout";
export { useAndroidBack } from "./useAndroidBack";
export { useDisclosure } from "./useDisclosure";
export { useNow } from "./useNow";
