import Svg, { Rect } from 'react-native-svg';
import { Row, Text, useTheme } from '../design';

export const APP_NAME = 'Mac Storage Cleaner';

export function AppMark() {
  const { colors } = useTheme();
  return (
    <Row gap={8}>
      <Svg aria-hidden width={22} height={22} viewBox="0 0 22 22">
        <Rect width={22} height={22} rx={6} fill={colors.accent} />
        <Rect x={4.5} y={4.5} width={13} height={6} rx={1.5} fill={colors.onAccent} />
        <Rect x={4.5} y={12} width={7} height={5.5} rx={1.5} fill={colors.onAccent} />
        <Rect x={13} y={12} width={4.5} height={5.5} rx={1.5} fill={colors.toastLink} />
      </Svg>
      <Text weight={600}>{APP_NAME}</Text>
    </Row>
  );
}
