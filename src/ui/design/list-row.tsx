import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron, type Glyph, Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Column, Row } from './stack';
import { Text } from './text';
import { SwitchMark } from './toggles';
import { SIZE } from './tokens';
import { useDescription } from './use-description';

interface RowContentProps {
  title: string;
  icon?: Glyph;
  /** A second line: text, or an element such as a path. */
  detail?: ReactNode;
  /** The current value, at the row's end. */
  value?: string;
  /** Like `value`, but in the colour of a link. */
  action?: string;
  /** Anything else at the row's end. Controls belong only in a row that cannot itself be pressed. */
  children?: ReactNode;
}

export type ListRowProps = RowContentProps & Partial<Omit<PressableProps, 'children' | 'style'>>;

/** A row of a `ListCard`. With `onPress` the whole row is one button, and ends in an arrow. */
export function ListRow({
  title,
  icon,
  detail,
  value,
  action,
  children,
  label,
  onPress,
  ...props
}: ListRowProps) {
  const { id, described } = useDetail(detail);
  const content = (
    <RowContent {...{ title, icon, detail, value, action }} detailId={id}>
      {children}
    </RowContent>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      {...props}
      {...described}
      label={label ?? [title, value, action].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Chevron />
    </Pressable>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'icon' | 'detail'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function SwitchRow({ checked, onChange, ...content }: SwitchRowProps) {
  const { id, described } = useDetail(content.detail);
  return (
    <Pressable
      role="switch"
      aria-checked={checked}
      label={content.title}
      {...described}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <RowContent {...content} detailId={id} />
      <SwitchMark checked={checked} />
    </Pressable>
  );
}

function useDetail(detail: ReactNode) {
  return useDescription(typeof detail === 'string' ? detail : undefined);
}

function RowContent({
  title,
  icon,
  detail,
  detailId,
  value,
  action,
  children,
}: RowContentProps & { detailId: string }) {
  return (
    <>
      {icon && (
        <View style={{ marginEnd: 6 }}>
          <Icon icon={icon} size={18} />
        </View>
      )}
      <Column grow style={{ minWidth: '35%' }}>
        <Row wrap justify="space-between" style={{ columnGap: 8 }}>
          <Text>{title}</Text>
          {value !== undefined && <Text color="text3">{value}</Text>}
          {action !== undefined && (
            <Text color="link" weight={500}>
              {action}
            </Text>
          )}
        </Row>
        {typeof detail === 'string' ? (
          <Text id={detailId} variant="caption" color="text3">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </Column>

      {children}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
    paddingVertical: 8,
    paddingStart: 16,
    paddingEnd: 12,
  },
});
