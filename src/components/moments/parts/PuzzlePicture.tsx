import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { categoryStyles, formatStyles, type CategoryName } from '../../../themes';
import { Icon, MediaImage } from '../../ui';

export interface PuzzlePictureProps {
  imageUrl: string | null;
  category: CategoryName;
}

/** The campaign's image, over a drawing in which no two of the nine tiles look alike. */
export function PuzzlePicture({ imageUrl, category, size }: PuzzlePictureProps & { size: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.picture, { width: size, height: size, backgroundColor: formatStyles.puzzle.shade }]}>
      <Svg width={size} height={size} viewBox="0 0 90 90" style={StyleSheet.absoluteFill}>
        <Polygon points="0,0 44,0 0,52" fill={formatStyles.puzzle.color} />
        <Polygon points="90,36 90,90 20,90" fill={formatStyles.reveal.color} />
        <Circle cx={76} cy={14} r={9} fill={formatStyles.fortune.color} />
        <Polygon points="6,70 16,66 20,80 10,84" fill={formatStyles.tap.color} />
        <Circle cx={45} cy={45} r={33} fill={colors.secondary} />
      </Svg>
      <View>
        <Icon name={categoryStyles[category].icon} size={size * 0.52} />
      </View>
      {imageUrl !== null && <MediaImage url={imageUrl} size="list" />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
});
