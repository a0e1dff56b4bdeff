import { useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Scrolls up and down. While its content overflows it takes the focus, so that keys can scroll it. */
export function Scroll(props: ScrollViewProps) {
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      tabIndex={contentHeight > height + 1 ? 0 : undefined}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_, next) => setContentHeight(next)}
      style={[{ outlineOffset: -2 }, props.style]}
      contentContainerStyle={[{ flexGrow: 1 }, props.contentContainerStyle]}
    />
  );
}
