import 'react-native';

// What react-native-web adds to React Native. A phone ignores these.
declare module 'react-native' {
  interface WebKeyEvent {
    key: string;
    shiftKey: boolean;
    altKey: boolean;
    ctrlKey: boolean;
    metaKey: boolean;
    repeat: boolean;
    preventDefault(): void;
  }

  interface AccessibilityProps {
    dir?: 'ltr' | 'rtl' | 'auto';
    'aria-atomic'?: boolean;
    'aria-current'?: 'page' | boolean;
    'aria-describedby'?: string;
    'aria-haspopup'?: 'menu' | 'dialog';
    'aria-invalid'?: boolean;
    'aria-level'?: number;
  }

  interface ViewStyle {
    visibility?: 'visible' | 'hidden';
  }
  interface ViewProps {
    onKeyDown?: (event: WebKeyEvent) => void;
  }

  interface ViewStyle {
    scrollMarginTop?: number;
    touchAction?: 'pan-y';
    userSelect?: 'auto' | 'none' | 'text' | 'contain' | 'all';
  }

  interface PressableStateCallbackType {
    readonly hovered?: boolean;
  }

  interface NativeTouchEvent {
    shiftKey?: boolean;
  }
}
