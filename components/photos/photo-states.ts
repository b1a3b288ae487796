export const UNAVAILABLE_STATES = {
  offline: {
    icon: "cloud-off-outline",
    title: "Photo not available offline",
    message: "It will appear when you're back online.",
  },
  failed: {
    icon: "image-broken-variant",
    title: "Couldn't load this photo",
    message: "Check your connection and try again.",
  },
} as const;

export const UPLOAD_STATES = {
  waiting: { icon: "cloud-upload-outline", tone: "warning", label: "Photo not sent yet" },
  failed: { icon: "cloud-alert-outline", tone: "danger", label: "Couldn't send this photo" },
} as const;
