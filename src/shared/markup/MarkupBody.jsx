import { Platform, ScrollView, View } from "react-native";
import { Typography } from "../components";
import { ExternalImage } from "./ExternalImage";
import { InlineNodes } from "./InlineNodes";
import { QuoteBlock } from "./QuoteBlock";
import { SpoilerBlock } from "./SpoilerBlock";
/** @import { MarkupNode } from "../http/schema" */

const CODE_STYLE = { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) };

/**
 * Renders the node tree of a post, article, comment or message. In a recycled list row,
 * give it the item's ID as `key`, so that an opened spoiler does not carry over to another item.
 *
 * @param {{ nodes: MarkupNode[], variant?: string, tone?: string }} props
 */
export function MarkupBody({ nodes, variant = "body", tone = "text" }) {
  return (
    <View className="gap-2">
      {nodes.map((node, index) => (
        <BlockNode key={index} node={node} variant={variant} tone={tone} />
      ))}
    </View>
  );
}

function BlockNode({ node, ...textProps }) {
  switch (node.type) {
    case "quote":
      return (
        <QuoteBlock username={node.username} postId={node.postId}>
          <MarkupBody nodes={node.children} variant="footnote" tone="textSecondary" />
        </QuoteBlock>
      );
    case "spoiler":
      return (
        <SpoilerBlock>
          <MarkupBody nodes={node.children} {...textProps} />
        </SpoilerBlock>
      );
    case "list":
      return <ListBlock node={node} {...textProps} />;
    case "code":
      return <CodeBlock text={node.text} />;
    case "image":
      return <ExternalImage key={node.url} url={node.url} />;
    default:
      return (
        <Typography {...textProps}>
          <InlineNodes nodes={node.children} />
        </Typography>
      );
  }
}

function ListBlock({ node, ...textProps }) {
  return (
    <View role="list" className="gap-1">
      {node.children.map((item, index) => (
        <View key={index} className="flex-row gap-2">
          <Typography
            variant={textProps.variant}
            tone="textAccent"
            className="min-w-4 shrink-0 text-right"
          >
            {node.ordered ? `${index + 1}.` : "•"}
          </Typography>
          <View className="shrink">
            <MarkupBody nodes={item.children} {...textProps} />
          </View>
        </View>
      ))}
    </View>
  );
}

function CodeBlock({ text }) {
  return (
    <View className="rounded-thumbnail border border-borderSubtle bg-scrim">
      <ScrollView horizontal contentContainerClassName="px-3 py-2">
        <Typography variant="footnote" tone="textSecondary" style={CODE_STYLE}>
          {text}
        </Typography>
      </ScrollView>
    </View>
  );
}
