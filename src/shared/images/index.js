export { AttachmentStrip } from "./AttachmentStrip";
export { ImageGrid } from "./ImageGrid";
export { ImageViewer } from "./ImageViewer";
export { useImageAttachments } from "./useImageAttachments";
