import { useLingui } from '@lingui/react/macro';
import type { Outputs } from '../api/client';
import { Button, Cell, Line, LinkLine, PathText, Swatch, Table, Text } from '../design';
import { useDisplayPath } from '../design/path-text';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';

export function WhatGrew({
  earlierId,
  since,
  changeBytes,
  folders,
}: NonNullable<Outputs['reports']['growth']>) {
  const { t } = useLingui();
  const format = useFormat();
  const displayPath = useDisplayPath();
  const go = useGo();
  const moment = format.isToday(since) ? format.time(since) : format.date(since);
  return (
    <Table
      title={t`What grew since the last scan`}
      head={
        <Button
          kind="link"
          chevron
          label={t`Compare`}
          spokenLabel={t`Compare the last two scans`}
          onPress={() => go('compare', { earlier: earlierId })}
        />
      }
    >
      {folders.map((folder, index) => (
        <LinkLine
          key={index}
          label={`${displayPath(folder.path)}, ${format.sizeChange(folder.changeBytes)}`}
          onPress={() => go('diskMap', { folder: folder.nodeId })}
        >
          <Swatch category={folder.category} />
          <PathText path={folder.path} grow />
          <Cell weight={600}>{format.sizeChange(folder.changeBytes)}</Cell>
        </LinkLine>
      ))}
      {folders.length === 0 && (
        <Line>
          <Text color="text2">{t`No folder has grown.`}</Text>
        </Line>
      )}
      <Line>
        <Text variant="caption" color="text3" grow>{t`Net since ${moment}, counting what shrank`}</Text>
        <Cell variant="caption" color="text3">
          {format.sizeChange(changeBytes)}
        </Cell>
      </Line>
    </Table>
  );
}
