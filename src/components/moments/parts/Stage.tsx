import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_STAGE_SIZE = 420;

interface StageProps {
  /** Width divided by height. */
  aspectRatio?: number;
  children: (width: number) => ReactNode;
}

/** Gives a game the largest box of `aspectRatio` that fits the free space. */
export function Stage({ aspectRatio = 1, children }: StageProps) {
  const [width, setWidth] = useState(240);
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.floor(Math.min(MAX_STAGE_SIZE, layout.width, layout.height * aspectRatio)))
      }
    >
      <View style={styles.content}>{children(width)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { position: 'absolute' },
});
