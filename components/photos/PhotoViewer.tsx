import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef, useState } from "react";
import { FlatList, Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText, IconButton, StatusChip } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useUploadState } from "@/hooks/photos/use-photo";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { UPLOAD_STATES } from "./photo-states";
import { PhotoPage } from "./PhotoPage";

interface PhotoViewerProps {
  urls: readonly string[];
  label: string;
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({
  urls,
  label,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const listRef = useRef<FlatList<string>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const uploadState = useUploadState(urls[index] ?? "");

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex);
    setIsZoomed(false);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* A modal is a separate native window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <FlatList
          // After a rotation, the list mounts again at the current page.
          key={width}
          ref={listRef}
          data={urls}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          keyExtractor={(url) => url}
          getItemLayout={(_urls, i) => ({ index: i, length: width, offset: width * i })}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item: url, index: pageIndex }) => (
            <PhotoPage
              url={url}
              label={label}
              width={width}
              height={height}
              isZoomed={isZoomed && pageIndex === index}
              onZoomChange={setIsZoomed}
            />
          )}
        />
        <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon="close"
            label="Close"
            variant="plain"
            color="onHero"
            style={styles.control}
            onPress={onClose}
          />
          {uploadState && <StatusChip {...UPLOAD_STATES[uploadState]} />}
        </View>
        {urls.length > 1 && (
          <View style={[styles.control, styles.pager, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              variant="plain"
              color="onHero"
              isDisabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <AppText aria-live="polite" variant="label" color="onHero">
              {`${index + 1} of ${urls.length}`}
            </AppText>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              variant="plain"
              color="onHero"
              isDisabled={index === urls.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.backdrop },
  control: { borderRadius: radius.pill, backgroundColor: colors.heroEnd },
  bar: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  pager: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
}));
