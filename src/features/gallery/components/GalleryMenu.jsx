import { useNavigation } from "@react-navigation/native";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { formatCount } from "@shared/format";
import { ResourceMenu } from "@shared/forms";
import { openScreen } from "@shared/navigation";
import { GALLERIES } from "../services/galleryResources";

export function buildAddPhotosAction({ id, kind }) {
  return {
    icon: ImagePlus,
    label: "Add photos",
    isWrite: true,
    onPress: () => openScreen("PhotoUpload", { galleryId: id, kind }),
  };
}

export function GalleryMenu({ gallery }) {
  const navigation = useNavigation();
  return (
    <ResourceMenu
      resource={GALLERIES}
      rowId={gallery.id}
      noun={gallery.kind === "memoriam" ? "page" : "album"}
      deleteMessage={`This also deletes its ${formatCount(gallery.photoCount, "photo")}, with all tags and comments.`}
      actions={[buildAddPhotosAction(gallery)]}
      onEdit={() => openScreen("GalleryEditor", { galleryId: gallery.id, kind: gallery.kind })}
      onDeleted={navigation.goBack}
    />
  );
}
