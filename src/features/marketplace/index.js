export { AdAttachment } from "./components/AdAttachment";
export { AdPrice } from "./components/AdPrice";
export { marketplaceRoutes } from "./routes";
