import { View, type ViewProps } from 'react-native';
import { useFocusOn } from './use-focus-on';

interface FocusAreaProps extends ViewProps {
  label: string;
  /** Names what it shows. */
  subject: string | undefined;
}

/** Takes the focus when it comes to show something else, so that keys and screen readers carry on from there. */
export function FocusArea({ label, subject, style, ...props }: FocusAreaProps) {
  const ref = useFocusOn(subject);
  return (
    <View
      {...props}
      ref={ref}
      role="group"
      aria-label={label}
      tabIndex={-1}
      // The margin keeps what stands above it in view.
      style={[{ outlineWidth: 0, outlineStyle: 'solid', scrollMarginTop: 200 }, style]}
    />
  );
}
