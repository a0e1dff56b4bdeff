import { useLingui } from '@lingui/react/macro';
import { lazy, Suspense, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type WebKeyEvent } from 'react-native';
import { FocusArea, LoadingState, useLayout } from '../design';
import { Signal } from '../design/signal';
import { useLasting } from '../design/use-lasting';
import { usePlan } from '../plan/use-plan';
import { HoverDetails } from './hover-details';
import { TileButton } from './tile-button';
import { type Cell, layOut, neighbour } from './treemap-layout';
import type { Browsing, DiskMap } from './use-disk-map';
import { useTileName } from './use-tile-name';

const TreemapCanvas = lazy(() => import('./treemap-canvas'));

/** Smaller cells are only drawn. A press on one goes to its folder, and the list has them all. */
const SMALLEST_TARGET = 24;
/** About how much of the window's height the map has. */
const USUAL_SHARE = { wide: 0.72, narrow: 0.5 };

interface TreemapProps {
  map: DiskMap;
  browsing: Browsing;
  canDraw: boolean;
  onList: () => void;
}

export function Treemap({ map, browsing, canDraw, onList }: TreemapProps) {
  const { t } = useLingui();
  const { direction, isWide } = useLayout();
  const plan = usePlan();
  const name = useTileName()(map.folder);
  const usualHeight = useWindowDimensions().height * USUAL_SHARE[isWide ? 'wide' : 'narrow'];
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [hovered] = useState(() => new Signal<Cell | undefined>(undefined));
  const cells = useMemo(
    () => (width && height ? layOut(map, width, height, usualHeight) : []),
    [map, width, height, usualHeight],
  );
  const targets = cells.filter((cell) => Math.min(cell.width, cell.height) >= SMALLEST_TARGET);
  const selected = targets.find((cell) => cell.key === browsing.selectedId);

  function onKeyDown(event: WebKeyEvent) {
    const forward = direction === 'rtl' ? -1 : 1;
    const moves = {
      ArrowLeft: ['x', -forward],
      ArrowRight: ['x', forward],
      ArrowUp: ['y', -1],
      ArrowDown: ['y', 1],
    } as const;
    const move = Object.entries(moves).find(([key]) => key === event.key)?.[1];
    if (!move || event.altKey || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    const nodes = targets.filter((cell) => cell.node);
    const next = selected ? neighbour(nodes, selected, move[0], move[1]) : nodes.at(0);
    if (next) browsing.select(next.key);
  }

  const onPress = useLasting(({ node, folderId }: Cell) => {
    hovered.set(undefined);
    if (node) browsing.press(node);
    else if (folderId === map.folder.id) onList();
    else browsing.press({ id: folderId, isDir: true });
  });

  return (
    <FocusArea
      label={t`Map of ${name}`}
      subject={selected ? undefined : map.folder.id}
      onKeyDown={onKeyDown}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={{ flex: 1 }}
    >
      {canDraw && cells.length > 0 ? (
        <Suspense fallback={<LoadingState />}>
          <View aria-hidden style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}>
            <TreemapCanvas cells={cells} width={width} height={height} />
          </View>
          {targets.map((cell) => (
            <TileButton
              key={cell.key}
              cell={cell}
              isSelected={cell === selected}
              isPlanned={plan.has(cell.key)}
              isTabStop={cell === (selected ?? targets[0])}
              hovered={hovered}
              onPress={onPress}
            />
          ))}
          <HoverDetails hovered={hovered} cells={targets} width={width} height={height} />
        </Suspense>
      ) : (
        <LoadingState />
      )}
    </FocusArea>
  );
}
