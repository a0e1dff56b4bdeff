import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, type Ref, useId, useImperativeHandle } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { useLayout, useTheme } from './theme';
import { useFocusOn } from './use-focus-on';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose is plain from what stands around it. The label is still read out. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
  /** Beside the field: its unit, or its button. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  children,
  style,
  autoFocus,
  ref,
  ...props
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const { type, direction, fontFamily, textZoom, hasLargeText, target, controlRadius } = useLayout();
  const noteId = useId();
  const input = useFocusOn<TextInput>(autoFocus);
  useImperativeHandle(ref, () => input.current!);

  return (
    <Column gap={6}>
      {!hidesLabel && (
        <Text variant="caption" weight={500} color="text2" aria-hidden>
          {label}
        </Text>
      )}
      <Row gap={8} wrap={hasLargeText}>
        <TextInput
          autoCapitalize="none"
          autoCorrect={false}
          dir={props.value ? 'auto' : direction}
          {...props}
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.text3}
          style={[
            {
              flex: 1,
              minWidth: hasLargeText && children ? '100%' : 0,
              minHeight: target,
              paddingHorizontal: 10,
              paddingVertical: 4,
              fontFamily,
              fontSize: type.body.fontSize * textZoom,
              color: colors.text,
              backgroundColor: colors.surface,
              borderWidth: 1,
              borderColor: error ? colors.medium : colors.control,
              borderRadius: controlRadius,
              outlineColor: colors.link,
            },
            style,
          ]}
        />
        {children}
      </Row>
      {error ? (
        <Row id={noteId} role="alert" aria-live="assertive" gap={6} align="flex-start">
          <Icon icon={CircleAlert} color="medium" />
          <Text variant="caption" color="medium">
            {error}
          </Text>
        </Row>
      ) : (
        hint !== undefined && (
          <Text id={noteId} variant="caption" color="text3">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
