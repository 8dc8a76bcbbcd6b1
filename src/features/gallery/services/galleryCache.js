import { queryClient } from "@shared/query";
import { GALLERY_KEY } from "./galleryQueryKeys";

export function invalidateGalleryQueries() {
  return queryClient.invalidateQueries({ queryKey: GALLERY_KEY });
}
