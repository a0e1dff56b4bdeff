import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../design';

/** What stays under every page, above a phone's tabs: the Undo countdown and the plan bar. */
export function Dock() {
  const { isWide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return <View style={{ paddingBottom: isWide ? bottom : 0 }} />;
}
