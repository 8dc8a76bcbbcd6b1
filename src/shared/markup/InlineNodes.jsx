import { Text } from "react-native";
import { openExternalLink } from "../links";
import { openScreen } from "../navigation";
import { fontFamilies } from "../theme/tokens";

/** Nested Text elements, which inherit the size and colour of the enclosing Typography. */
export function InlineNodes({ nodes }) {
  return nodes.map(renderInlineNode);
}

function renderInlineNode(node, index) {
  switch (node.type) {
    case "smiley":
      return node.emoji;
    case "link":
      return (
        <Text
          key={index}
          role="link"
          className="text-textAccent underline"
          onPress={() => openExternalLink(node.url)}
        >
          <InlineNodes nodes={node.children} />
        </Text>
      );
    case "mention":
      return (
        <Text
          key={index}
          role="link"
          className="font-strong text-textAccent"
          onPress={() => openScreen("UserByName", { username: node.username })}
        >
          {node.text}
        </Text>
      );
    default:
      return node.bold || node.italic || node.underline || node.strike ? (
        <Text key={index} style={buildTextStyle(node)}>
          {node.text}
        </Text>
      ) : (
        node.text
      );
  }
}

function buildTextStyle({ bold, italic, underline, strike }) {
  const [uprightFamily, italicFamily] = bold
    ? [fontFamilies.strong, fontFamilies.strongItalic]
    : [fontFamilies.regular, fontFamilies.regularItalic];
  const lines = [underline && "underline", strike && "line-through"].filter(Boolean);
  return {
    fontFamily: italic ? italicFamily : uprightFamily,
    textDecorationLine: lines.join(" ") || "none",
  };
}
