import { create } from "zustand";

/** `{ isSending, errorMessage }` by the draftKey of a pending message. One from an earlier launch has no entry. */
export const useSendStateStore = create(() => ({}));
