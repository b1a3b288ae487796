/** The server has the same limit. */
export const MAX_PHOTOS_PER_RECORD = 20;
