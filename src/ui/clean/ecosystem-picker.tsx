import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { ScrollView } from 'react-native';
import { Column, Icon, Pressable, RADIUS, Row, Scroll, Text, useLayout, useTheme } from '../design';
import { useArrowKeys } from '../design/use-arrow-keys';
import { useFormat } from '../language/use-format';
import { usePlatform } from '../platform';
import { dotted, itemsText, plannedText } from '../words/counts';
import { ECOSYSTEM_NAMES } from '../words/ecosystems';
import { ECOSYSTEM_ICONS } from './ecosystem-icons';
import { FilterNote } from './filter-controls';
import type { Findings } from './use-findings';

const TITLES = { dev: msg`Ecosystems`, cache: msg`Categories` };

/** Beside the list, where the window has room. */
export function EcosystemPane(findings: Findings) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isTouch } = useLayout();
  const title = t(TITLES[findings.filter.category]);
  return (
    <Column style={{ width: isTouch ? 264 : 232, borderEndWidth: 1, borderColor: colors.border }}>
      <Scroll contentContainerStyle={{ padding: 12 }}>
        <Text
          aria-hidden
          variant="caption"
          weight={500}
          color="text3"
          style={{ margin: 12, marginTop: 6, marginBottom: 8 }}
        >
          {title}
        </Text>
        <Column role="tablist" aria-label={title} gap={2}>
          <Tabs {...findings} />
        </Column>
        <Column style={{ marginTop: 'auto', paddingHorizontal: 8, paddingTop: 12 }}>
          <FilterNote {...findings} />
        </Column>
      </Scroll>
    </Column>
  );
}

/** Above the list, where it has not. */
export function EcosystemChips(findings: Findings) {
  const { t } = useLingui();
  const { isWide, margin } = useLayout();
  const { hasPointer } = usePlatform();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isWide || hasPointer}
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <Row
        role="tablist"
        aria-label={t(TITLES[findings.filter.category])}
        gap={8}
        style={{ paddingHorizontal: margin, paddingTop: isWide ? 16 : 0, paddingBottom: 4 }}
      >
        <Tabs {...findings} />
      </Row>
    </ScrollView>
  );
}

function Tabs({ groups, group: chosen, choose }: Findings) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isRoomy } = useLayout();
  const format = useFormat();
  const arrowKeys = useArrowKeys(groups.length);
  return groups.map(({ ecosystem, count, plannedCount, bytes }, index) => {
    const isChosen = ecosystem === chosen?.ecosystem;
    const name = t(ECOSYSTEM_NAMES[ecosystem]);
    const size = format.size(bytes);
    const planned = plannedCount > 0 && t(plannedText(plannedCount));
    const counts = dotted(t(itemsText(count)), planned);
    return (
      <Pressable
        key={ecosystem}
        {...arrowKeys(index)}
        role="tab"
        aria-selected={isChosen}
        label={`${name}, ${size}, ${counts}`}
        onPress={() => choose(ecosystem)}
        style={[
          {
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
            minHeight: 52,
            paddingHorizontal: 12,
            paddingVertical: 4,
          },
          isRoomy
            ? { borderRadius: RADIUS.button }
            : {
                borderRadius: RADIUS.card,
                borderWidth: 1,
                borderColor: isChosen ? colors.accent : colors.border,
                backgroundColor: colors.surface,
              },
          isChosen && { backgroundColor: colors.selected },
        ]}
      >
        <Icon icon={ECOSYSTEM_ICONS[ecosystem]} size={18} color={isChosen ? 'link' : 'text2'} />
        <Column grow={isRoomy}>
          <Row gap={6} align="flex-start" justify="space-between">
            <Text weight={isChosen && isRoomy ? 600 : 500}>{name}</Text>
            {isRoomy && (
              <Text
                tabular
                weight={isChosen ? 600 : 400}
                color={isChosen ? 'text' : 'text2'}
                style={{ flexShrink: 0 }}
              >
                {size}
              </Text>
            )}
          </Row>
          <Text variant="caption" color="text3">
            {isRoomy ? counts : dotted(size, planned)}
          </Text>
        </Column>
      </Pressable>
    );
  });
}
