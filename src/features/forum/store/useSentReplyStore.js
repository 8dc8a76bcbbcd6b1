import { create } from "zustand";

/** The position of the reply that the user sent last. An open thread of that topic moves to it. */
export const useSentReplyStore = create(() => ({ topicId: null, postNumber: null }));
