import { createContext, useContext, useEffect } from "react";

export const SetPendingUploadCountContext = createContext(() => {});

/** Disables the submit button of the enclosing FormScreen while uploadCount is above 0. */
export function usePendingUploadCount(uploadCount) {
  const setPendingUploadCount = useContext(SetPendingUploadCountContext);
  useEffect(() => {
    setPendingUploadCount((count) => count + uploadCount);
    return () => setPendingUploadCount((count) => count - uploadCount);
  }, [uploadCount, setPendingUploadCount]);
}
