import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../design';
import { useFindShortcut } from '../disk-map/find-sheet';
import { UndoToast } from '../history/undo-toast';
import { PlanBar } from '../plan/plan-bar';

/** What stays under every page, above a phone's tabs: the Undo countdown and the plan bar. */
export const Dock = memo(function Dock() {
  const { isWide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  useFindShortcut();
  return (
    <View style={{ paddingBottom: isWide ? bottom : 0 }}>
      <UndoToast />
      <PlanBar />
    </View>
  );
});
