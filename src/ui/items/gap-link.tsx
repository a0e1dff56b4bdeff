import { type Glyph, Icon, Pressable, RADIUS, Text, useLayout } from '../design';

/** A quiet link under a list, to what the list could not cover. */
export function GapLink({ icon, label, onPress }: { icon: Glyph; label: string; onPress: () => void }) {
  const { isTouch, target } = useLayout();
  return (
    <Pressable
      label={label}
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: isTouch ? target : 24,
        borderRadius: RADIUS.badge,
      }}
    >
      <Icon icon={icon} size={14} color="link" />
      <Text variant="caption" color="link">
        {label}
      </Text>
    </Pressable>
  );
}
