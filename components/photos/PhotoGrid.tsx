import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText, Icon, Touchable } from "@/components/ui";
import { radius, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { PhotoThumbnail } from "./PhotoThumbnail";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoGridProps {
  urls: readonly string[];
  /** What one photo is called, such as "Receipt". */
  label?: string;
  tileSize?: number;
  /** Shows an add button after the photos. */
  onAdd?: () => void;
  addLabel?: string;
  /** Shows a remove button on each photo. */
  onRemove?: (url: string) => void;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({
  urls,
  label = "Photo",
  tileSize = 83,
  onAdd,
  addLabel = "Add photo",
  onRemove,
}: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const getName = (index: number): string => (urls.length > 1 ? `${label} ${index + 1}` : label);
  return (
    <View style={styles.grid}>
      {urls.map((url, index) => (
        <View key={url}>
          <Touchable aria-label={`View ${getName(index)}`} onPress={() => setViewedIndex(index)}>
            <PhotoThumbnail url={url} size={tileSize} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={`Remove ${getName(index)}`}
              onPress={() => onRemove(url)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={14} color="onHero" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {onAdd && (
        <Touchable
          aria-label={addLabel}
          onPress={onAdd}
          style={[
            styles.addButton,
            urls.length > 0 ? { width: tileSize } : styles.wideAddButton,
            { minHeight: tileSize },
          ]}
        >
          <Icon name="camera-plus-outline" size={24} color="accent" />
          {urls.length === 0 && (
            <AppText variant="label" color="accent">
              {addLabel}
            </AppText>
          )}
        </Touchable>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          urls={urls}
          label={label}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  addButton: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  wideAddButton: { flex: 1 },
  removeButton: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.sm,
  },
  removeIcon: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.onHero,
    backgroundColor: colors.hero,
  },
}));
