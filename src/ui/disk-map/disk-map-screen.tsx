import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import List from 'lucide-react-native/icons/list';
import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Snapshot } from '../../model/snapshot';
import { Button, Column, LOW_WINDOW, Pending, Row, Screen, Segmented, SIZE, useLayout } from '../design';
import { Signal } from '../design/signal';
import { Scanned } from '../scan/scanned';
import { UnreadRemedy } from '../scan/unread-remedy';
import { useScanTime } from '../scan/use-scan-time';
import { dotted } from '../words/counts';
import { SNAPSHOT_STATUSES } from '../words/snapshot-statuses';
import { BottomInspector } from './bottom-inspector';
import { Breadcrumbs } from './breadcrumbs';
import { DockedInspector } from './docked-inspector';
import { FindButton } from './find-sheet';
import { FolderList } from './folder-list';
import { Legend } from './legend';
import { OlderSnapshotNote, useOlderReport } from './older-snapshot';
import { Treemap } from './treemap';
import { useCanDraw } from './use-can-draw';
import { useDiskMap } from './use-disk-map';

/** Lasts while the app is open, for every visit to the page. */
const chosenView = new Signal<'map' | 'list'>('map');

export function DiskMapScreen() {
  // Each folder that Back can return to is a page of its own, and only the one in front needs a canvas.
  return useIsFocused() && <Scanned>{(snapshot) => <DiskMap snapshot={snapshot} />}</Scanned>;
}

function DiskMap({ snapshot: current }: { snapshot: Snapshot }) {
  const { t } = useLingui();
  const older = useOlderReport(current);
  const snapshot = older ? { ...older, startedAt: older.createdAt } : current;
  const { isWide, isRoomy, textScale, margin } = useLayout();
  const { map, browsing } = useDiskMap(older?.snapshotId);
  const scanTime = useScanTime(snapshot);
  const canDraw = useCanDraw();
  const view = useSyncExternalStore(chosenView.subscribe, chosenView.get);

  const { width, height } = useWindowDimensions();
  // A phone on its side, or a zoomed window, has more room beside the map than under it.
  const isDocked = isRoomy || (height < LOW_WINDOW && width / textScale >= 2 * SIZE.inspector);
  const hasPanel = !older && !isDocked && browsing.selectedId !== undefined;
  // In a low window the legend gives its room to the map, and sooner beside the inspector or a note.
  const hasLegend = hasPanel || older ? height / textScale >= 800 : height >= LOW_WINDOW;

  const views = [
    { value: 'map', label: t`Map`, icon: LayoutDashboard },
    { value: 'list', label: t`List`, icon: List },
  ] as const;
  const other = views[view === 'map' ? 1 : 0];
  const actions = (
    <>
      <FindButton />
      {canDraw !== false && isWide && (
        <Segmented label={t`View`} options={views} value={view} onChange={(next) => chosenView.set(next)} />
      )}
      {canDraw !== false && !isWide && (
        <Button
          kind="link"
          icon={other.icon}
          label={other.label}
          onPress={() => chosenView.set(other.value)}
          style={{ flexShrink: 0 }}
        />
      )}
    </>
  );
  const subtitle = dotted(scanTime, snapshot.status !== 'completed' && t(SNAPSHOT_STATUSES[snapshot.status]));

  return (
    <Screen scroll={false} keepsHeader {...(isWide && { subtitle, actions })}>
      {map.data ? (
        <Row grow align="stretch">
          <Column grow>
            <Column grow style={{ paddingHorizontal: margin, marginTop: isWide ? 0 : -8 }}>
              {older && <OlderSnapshotNote report={older} />}
              <Breadcrumbs map={map.data} onOpen={browsing.open}>
                {!isWide && actions}
              </Breadcrumbs>
              {view === 'map' && canDraw !== false && map.data.groups.length > 0 ? (
                <Treemap
                  map={map.data}
                  browsing={browsing}
                  canDraw={canDraw === true}
                  onList={() => chosenView.set('list')}
                />
              ) : (
                <FolderList
                  folder={map.data.folder}
                  browsing={browsing}
                  remedy={!older && <UnreadRemedy />}
                />
              )}
              {hasLegend && <Legend sums={map.data.categorySums} />}
            </Column>
            {hasPanel && browsing.selectedId !== undefined && (
              <BottomInspector nodeId={browsing.selectedId} browsing={browsing} />
            )}
          </Column>
          {!older && isDocked && <DockedInspector folder={map.data.folder} browsing={browsing} />}
        </Row>
      ) : (
        <Pending query={map} />
      )}
    </Screen>
  );
}
