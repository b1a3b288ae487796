export { AddPhotoSheet } from "./AddPhotoSheet";
export { PhotoField, PhotoListField } from "./PhotoField";
export { PhotoGrid } from "./PhotoGrid";
export { PhotoPickerSheet } from "./PhotoPickerSheet";
export { PhotoThumbnail } from "./PhotoThumbnail";
