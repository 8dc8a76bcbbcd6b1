export { FormatBar } from "./FormatBar";
export { MarkupBody } from "./MarkupBody";
export { QuoteBlock } from "./QuoteBlock";
export { MarkupPreview } from "./MarkupPreview";
export { SmileyGrid } from "./SmileyGrid";
export { useMarkupEditor } from "./useMarkupEditor";
