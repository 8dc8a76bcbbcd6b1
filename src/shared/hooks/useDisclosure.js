import { useCallback, useState } from "react";

/** The open state of a sheet. Spread the result into `<BottomSheet>`. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const onOpen = useCallback(() => setIsOpen(true), []);
  const onClose = useCallback(() => setIsOpen(false), []);
  return { isOpen, onOpen, onClose };
}
