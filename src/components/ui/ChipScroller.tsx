import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDirection } from '../../hooks/useDirection';
import { spacing } from '../../themes';

/** Returns the offset nearest to `offset` at which the chip and a screen margin on each side are in view. */
export function getRevealingOffset(
  chip: { x: number; width: number },
  viewportWidth: number,
  offset: number,
): number {
  const minOffset = chip.x + chip.width + spacing.screen - viewportWidth;
  return Math.min(Math.max(offset, minOffset), chip.x - spacing.screen);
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
  const isRightToLeft = useDirection() === 'rtl';
  const maxOffset = contentWidth - viewportWidth;
  // A phone always counts offsets from the left edge; a right-to-left browser counts down from the right edge.
  const origin = isRightToLeft && Platform.OS === 'web' ? maxOffset : 0;
  const scrolledOffset = useRef<number>(undefined);

  useEffect(() => {
    if (!contentRef.current || viewportWidth === 0 || maxOffset <= 0) return;
    selectedChipRef.current?.measureLayout(contentRef.current, (x, _y, width) => {
      const offset = scrolledOffset.current ?? (isRightToLeft ? maxOffset : 0);
      const nextOffset = getRevealingOffset({ x, width }, viewportWidth, offset);
      scrollRef.current?.scrollTo({ x: nextOffset - origin, animated: isAnimated });
    });
  }, [selectedChipRef, selectedValue, viewportWidth, maxOffset, origin, isRightToLeft, isAnimated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      onScroll={(event) => {
        scrolledOffset.current = origin + event.nativeEvent.contentOffset.x;
      }}
      scrollEventThrottle={16}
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
