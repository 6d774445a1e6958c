import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDirection } from '../../hooks/useDirection';
import { spacing } from '../../themes';

/** Returns the offset from the content's left edge that centres the chip as far as the content allows. */
export function getCenteringOffset(
  chip: { x: number; width: number },
  viewportWidth: number,
  maxOffset: number,
): number {
  return Math.max(0, Math.min(maxOffset, chip.x + (chip.width - viewportWidth) / 2));
}

interface ChipScrollerProps {
  selectedChipRef: RefObject<View | null>;
  selectedValue: unknown;
  children: ReactNode;
}

/** One line of chips that scrolls edge to edge and keeps the selected chip in view. */
export function ChipScroller({ selectedChipRef, selectedValue, children }: ChipScrollerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const isAnimated = !useReducedMotion();
  // A phone always counts offsets from the left edge; a right-to-left browser counts down from the right edge.
  const countsFromRight = useDirection() === 'rtl' && Platform.OS === 'web';

  useEffect(() => {
    const maxOffset = contentWidth - viewportWidth;
    if (!contentRef.current || viewportWidth === 0 || maxOffset <= 0) return;
    selectedChipRef.current?.measureLayout(contentRef.current, (x, _y, width) => {
      const offset = getCenteringOffset({ x, width }, viewportWidth, maxOffset);
      scrollRef.current?.scrollTo({ x: countsFromRight ? offset - maxOffset : offset, animated: isAnimated });
    });
  }, [selectedChipRef, selectedValue, viewportWidth, contentWidth, countsFromRight, isAnimated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={styles.scroller}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.screen },
});
