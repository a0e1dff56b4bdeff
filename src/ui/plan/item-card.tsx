import { useLingui } from '@lingui/react/macro';
import type { Node } from '../../model/node';
import { Card, Column, NameText, PathText, RiskBadge, Row, SizeText } from '../design';
import { KeeperLine } from '../duplicates/keeper-line';
import { LastCopyNote } from '../duplicates/last-copy-note';
import { CategoryName, Fact } from '../items/fact';
import { NodeIcon } from '../items/node-icon';
import { useFormat } from '../language/use-format';
import { ContentsLink } from './contents-link';
import type { PlanItem } from './use-plan';

export function ItemCard({ item }: { item: Node & Partial<PlanItem> }) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Card style={{ paddingBottom: 0 }}>
      <Row justify="space-between" gap={12}>
        <NodeIcon node={item} size={44} pictureSize={160} />
        <RiskBadge risk={item.risk} />
      </Row>
      <Column gap={2} style={{ marginVertical: 14 }}>
        <Row wrap justify="space-between" style={{ columnGap: 12 }}>
          <NameText name={item.alias ?? item.name} variant="title" level={3} numberOfLines={2} />
          <SizeText bytes={item.sizeBytes} width={0} variant="title" />
        </Row>
        <PathText path={item.path} variant="caption" muted wraps />
        {!item.objection && <KeeperLine path={item.keeperPath} />}
        <LastCopyNote item={item} />
      </Column>
      <Fact label={t`Category`}>
        <CategoryName category={item.category} />
      </Fact>
      {item.owner && item.owner.kind !== 'app' && (
        <Fact label={item.owner.isLeftover ? t`Suspected app` : t`Belongs to`}>
          <NameText name={item.owner.appName} />
        </Fact>
      )}
      <Fact label={t`Modified`}>{format.ago(item.modifiedAt)}</Fact>
      {item.isDir && (
        <Fact label={t`Contents`}>
          <ContentsLink folder={item} />
        </Fact>
      )}
    </Card>
  );
}
