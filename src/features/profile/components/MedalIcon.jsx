import Medal from "lucide-react-native/icons/medal";
import { Thumbnail } from "./Thumbnail";

export function MedalIcon({ medal, size }) {
  return (
    <Thumbnail uri={medal.iconUrl} icon={Medal} size={size} iconSize={0.7 * size} tone="gold" />
  );
}
