import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useDisclosure } from "../hooks";
import { ActionSheet } from "./ActionSheet";
import { IconButton } from "./IconButton";

/** A button that opens an ActionSheet. Other props go to the IconButton. */
export function ActionMenu({ title, subtitle, actions, ...buttonProps }) {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon={Ellipsis} onPress={sheet.onOpen} {...buttonProps} />
      <ActionSheet {...sheet} title={title} subtitle={subtitle} actions={actions} />
    </>
  );
}
