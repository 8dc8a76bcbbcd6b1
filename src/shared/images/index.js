export { AttachmentStrip } from "./AttachmentStrip";
export { ImageGrid } from "./ImageGrid";
export { ImageViewer } from "./ImageViewer";
export { uploadFile } from "./uploadRequests";
export { useImageAttachments } from "./useImageAttachments";
