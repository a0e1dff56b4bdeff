import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { type Role, View } from 'react-native';
import { type Press, Pressable } from './pressable';
import { Column, Row } from './stack';
import { useLayout, useTheme } from './theme';
import { RADIUS } from './tokens';

export type Checked = boolean | 'mixed';

/** The state of a checkbox that stands for several items. */
export function checkedOf(checkedCount: number, count: number): Checked {
  return checkedCount > 0 && (checkedCount === count || 'mixed');
}

interface ToggleProps<State = boolean> {
  label: string;
  checked: State;
  onChange: (checked: boolean, press: Press) => void;
  disabled?: boolean;
  /** Visible text beside the mark, which can be pressed with it. */
  children?: ReactNode;
}

export function Checkbox(props: ToggleProps<Checked>) {
  return (
    <Toggle
      {...props}
      role="checkbox"
      mark={<CheckMark checked={props.checked} disabled={props.disabled} />}
    />
  );
}

export function Radio(props: ToggleProps) {
  return <Toggle {...props} role="radio" mark={<RadioMark checked={props.checked} />} />;
}

export function Switch(props: ToggleProps) {
  return <Toggle {...props} role="switch" mark={<SwitchMark checked={props.checked} />} />;
}

function Toggle({
  checked,
  onChange,
  mark,
  children,
  ...props
}: ToggleProps<Checked> & { role: Role; mark: ReactNode }) {
  const { target, controlRadius, isTouch } = useLayout();
  return (
    <Pressable
      {...props}
      aria-checked={checked}
      onPress={(press) => onChange(props.role === 'radio' || checked !== true, press)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: target,
        paddingHorizontal: isTouch ? 11 : 8,
        borderRadius: controlRadius,
      }}
    >
      {mark}
      {children}
    </Pressable>
  );
}

function Mark({
  isOn,
  round,
  disabled,
  children,
}: {
  isOn: boolean;
  round?: boolean;
  disabled?: boolean;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const side = useLayout().isTouch ? 22 : 16;
  const onColor = disabled ? colors.control : colors.accent;
  const offColor = disabled ? colors.fill : colors.surface;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: side,
        height: side,
        borderRadius: round ? side / 2 : RADIUS.tile,
        borderWidth: isOn || disabled ? 0 : 1,
        borderColor: colors.control,
        backgroundColor: isOn ? onColor : offColor,
      }}
    >
      {isOn && children}
    </Column>
  );
}

/** The marks alone are for a row or card that is itself the control. */
export function CheckMark({ checked, disabled }: { checked: Checked; disabled?: boolean }) {
  const { colors } = useTheme();
  const { isTouch } = useLayout();
  const Tick = checked === 'mixed' ? Minus : Check;
  return (
    <Mark isOn={checked !== false} disabled={disabled}>
      <Tick size={isTouch ? 16 : 12} strokeWidth={3} color={colors.onAccent} />
    </Mark>
  );
}

export function RadioMark({ checked }: { checked: boolean }) {
  const { colors } = useTheme();
  return (
    <Mark isOn={checked} round>
      <View style={{ width: '37%', height: '37%', borderRadius: 8, backgroundColor: colors.onAccent }} />
    </Mark>
  );
}

export function SwitchMark({ checked }: { checked: boolean }) {
  const { colors } = useTheme();
  const { isTouch } = useLayout();
  const [width, height] = isTouch ? [46, 28] : [28, 16];
  const inset = checked ? height / 14 : height / 7;
  const knob = height - 2 - 2 * inset;
  return (
    <Row
      aria-hidden
      justify={checked ? 'flex-end' : 'flex-start'}
      style={{
        width,
        height,
        paddingHorizontal: inset,
        borderRadius: height / 2,
        borderWidth: 1,
        borderColor: checked ? colors.accent : colors.control,
        backgroundColor: checked ? colors.accent : colors.fill,
      }}
    >
      <View
        style={{
          width: knob,
          height: knob,
          borderRadius: knob / 2,
          backgroundColor: checked ? colors.onAccent : colors.control,
        }}
      />
    </Row>
  );
}
