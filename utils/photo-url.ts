const PREFIX = "/media/";
const URL_PATTERN = /\/media\/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function getPhotoUrl(photoId: string): string {
  return PREFIX + photoId;
}

export function getPhotoId(url: string): string {
  return url.slice(PREFIX.length);
}

/** Returns the id of each photo URL at any depth of `value`, without duplicates. */
export function findPhotoIds(value: unknown): string[] {
  return [...new Set(JSON.stringify([value]).match(URL_PATTERN))].map(getPhotoId);
}
