import { type Glyph, Icon } from './icon';
import { Pressable } from './pressable';
import { Row } from './stack';
import { Text } from './text';
import { useLayout, useTheme } from './theme';
import { useArrowKeys } from './use-arrow-keys';

interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

export interface ChoiceProps<Value> {
  /** Names the choice as a whole. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few choices side by side. With `tabs` they are pages, and share the full width. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  tabs,
}: ChoiceProps<Value> & { tabs?: boolean }) {
  const { colors, scheme } = useTheme();
  const { target, controlRadius, hasLargeText } = useLayout();
  const arrowKeys = useArrowKeys(options.length);
  const track = scheme === 'dark' ? colors.surface : colors.fill;
  return (
    <Row
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      align="stretch"
      wrap={hasLargeText}
      style={{ borderRadius: controlRadius, backgroundColor: track }}
    >
      {options.map((option, index) => {
        const isChosen = option.value === value;
        const color = isChosen ? 'text' : 'text2';
        return (
          <Pressable
            key={option.label}
            {...arrowKeys(index)}
            {...(tabs
              ? { role: 'tab', 'aria-selected': isChosen }
              : { role: 'radio', 'aria-checked': isChosen })}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              {
                flexDirection: 'row',
                flexGrow: 1,
                flexShrink: 1,
                alignItems: 'center',
                justifyContent: 'center',
                gap: 6,
                minHeight: target,
                paddingHorizontal: tabs ? 4 : 10,
                borderRadius: controlRadius,
                borderWidth: 2,
                borderColor: track,
              },
              isChosen && { backgroundColor: colors.raised },
            ]}
          >
            {option.icon && <Icon icon={option.icon} size={14} color={color} />}
            <Text
              variant={options.length > 3 ? 'caption' : 'body'}
              weight={isChosen && !hasLargeText ? 600 : 500}
              color={color}
              center
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}
