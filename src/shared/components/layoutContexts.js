import { createContext } from "react";

/** True inside the detail pane of a tablet, which has nothing to go back to. */
export const DetailPaneContext = createContext(false);

/** True among the actions of a ScreenHeader. */
export const HeaderActionContext = createContext(false);
