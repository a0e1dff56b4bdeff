import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { remembered } from '../../model/basics';

const sheets = new Map<string, TextStyle>();

/**
 * The same style, through a style sheet that is made once. In a browser that gives an element classes, which
 * cost a fraction of properties set one by one. Places and sizes stay out of it, since they can take any value.
 */
export function compiled(style: StyleProp<TextStyle>): StyleProp<TextStyle> {
  const { top, bottom, start, end, width, height, maxHeight, ...steady } = StyleSheet.flatten([style]);
  const sheet = remembered(sheets, JSON.stringify(steady), () => StyleSheet.create({ steady }).steady);
  const isPlaced = (top ?? bottom ?? start ?? end ?? width ?? height ?? maxHeight) !== undefined;
  return isPlaced ? [sheet, { top, bottom, start, end, width, height, maxHeight }] : sheet;
}
