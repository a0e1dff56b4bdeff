import { useLingui } from '@lingui/react/macro';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Column, Icon, itemsOf, PagedList, RISK_ICONS, Row, Text, useLayout } from '../design';
import { UnreadLink } from '../scan/unread-link';
import { AppCard, type CardExtras } from './app-card';
import type { AppFile, AppGroup } from './groups';

interface AppCardsProps {
  query: ComponentProps<typeof PagedList<AppGroup>>['query'];
  extrasOf?: (group: AppGroup) => CardExtras;
  onCheck: (group: AppGroup, files: AppFile[], isChecked: boolean) => void;
  /** Shown above the first card. */
  children?: ReactNode;
}

/** A card for each app, with its files in it. A checked file is in the plan. */
export function AppCards({ query, extrasOf, onCheck, children }: AppCardsProps) {
  const { margin, gap, isWide } = useLayout();
  const groups = itemsOf(query);
  const [opened, setOpened] = useState<Partial<Record<string, boolean>>>({ [groups[0].id]: true });
  const firstUncertain = groups.find(({ standing }) => standing === 'uncertain');

  return (
    <PagedList
      query={query}
      renderItem={({ item: group }) => (
        <>
          {group === firstUncertain && <UncertainHeading />}
          <AppCard
            group={group}
            {...extrasOf?.(group)}
            isOpen={opened[group.id] ?? false}
            onOpen={(isOpen) => setOpened((before) => ({ ...before, [group.id]: isOpen }))}
            onCheck={(files, isChecked) => onCheck(group, files, isChecked)}
          />
        </>
      )}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: gap, paddingTop: isWide ? gap : 2 }}
      ListFooterComponent={UnreadLink}
      ListHeaderComponent={children ? <Column style={{ paddingBottom: gap }}>{children}</Column> : undefined}
    />
  );
}

function UncertainHeading() {
  const { t } = useLingui();
  return (
    <Column gap={2} style={{ paddingVertical: 10, paddingHorizontal: 2 }}>
      <Row gap={6}>
        <Icon icon={RISK_ICONS.high} size={14} color="high" />
        <Text weight={600} level={2}>{t`Check that the app is gone`}</Text>
      </Row>
      <Text variant="caption" color="text3">
        {t`These folders have not changed for 90 days, but their apps may still be installed somewhere that the scan could not see.`}
      </Text>
    </Column>
  );
}
