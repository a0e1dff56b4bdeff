import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Overlay } from './overlay';
import { Pressable, type PressableProps } from './pressable';
import { Sheet } from './sheet';
import { Text } from './text';
import { useLayout, useTheme } from './theme';
import { RADIUS, SHADOW } from './tokens';
import { useArrowKeys } from './use-arrow-keys';

interface MenuItem {
  label: string;
  icon?: Glyph;
  /** Set on every item of a menu that chooses one value. */
  checked?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  items: readonly MenuItem[];
  /** Renders the control that opens the menu, with these props spread on it. */
  children: (
    trigger: Pick<PressableProps, 'ref' | 'onPress' | 'aria-haspopup' | 'aria-expanded'>,
  ) => ReactNode;
}

/** Opens beside its control on a wide window, and as a bottom sheet on a phone. */
export function Menu({ title, items, children }: MenuProps) {
  const { isWide } = useLayout();
  const control = useRef<View>(null);
  const [opened, setOpened] = useState<{ anchor?: LayoutRectangle }>();
  const close = () => setOpened(undefined);
  const open = () => {
    if (isWide)
      control.current?.measureInWindow((x, y, width, height) =>
        setOpened({ anchor: { x, y, width, height } }),
      );
    else setOpened({});
  };
  const list = <Items title={title} items={items} onClose={close} />;

  return (
    <>
      {children({
        ref: control,
        onPress: open,
        'aria-haspopup': 'dialog',
        'aria-expanded': Boolean(opened),
      })}
      {opened?.anchor && (
        <Overlay label={title} onClose={close}>
          <Popover anchor={opened.anchor}>{list}</Popover>
        </Overlay>
      )}
      {opened && !opened.anchor && (
        <Sheet title={title} onClose={close}>
          <View style={{ marginHorizontal: -10 }}>{list}</View>
        </Sheet>
      )}
    </>
  );
}

function Popover({ anchor, children }: { anchor: LayoutRectangle; children: ReactNode }) {
  const { colors } = useTheme();
  const { direction } = useLayout();
  const screen = useWindowDimensions();
  const roomBelow = screen.height - anchor.y - anchor.height;
  const end = direction === 'rtl' ? anchor.x : screen.width - anchor.x - anchor.width;
  const minWidth = 200;
  return (
    <View
      style={[
        roomBelow >= anchor.y
          ? { top: anchor.y + anchor.height + 4 }
          : { bottom: screen.height - anchor.y + 4 },
        {
          position: 'absolute',
          end: Math.min(end, screen.width - minWidth - 8),
          minWidth,
          maxHeight: Math.max(roomBelow, anchor.y) - 16,
          borderRadius: RADIUS.card,
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.surface,
          boxShadow: SHADOW.toast,
        },
      ]}
    >
      <ScrollView contentContainerStyle={{ padding: 4 }}>{children}</ScrollView>
    </View>
  );
}

function Items({ title, items, onClose }: Omit<MenuProps, 'children'> & { onClose: () => void }) {
  const { target } = useLayout();
  const arrowKeys = useArrowKeys(
    items.length,
    items.findIndex((item) => item.checked),
  );
  const isChoice = items.some((item) => item.checked !== undefined);
  return (
    <View role={isChoice ? 'radiogroup' : 'menu'} aria-label={title}>
      {items.map(({ label, icon, checked, onPress }, index) => (
        <Pressable
          key={index}
          {...arrowKeys(index)}
          role={isChoice ? 'radio' : 'menuitem'}
          aria-checked={checked}
          label={label}
          onPress={() => {
            onClose();
            onPress();
          }}
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
            minHeight: target,
            paddingHorizontal: 10,
            borderRadius: RADIUS.button,
          }}
        >
          {icon && <Icon icon={icon} />}
          <Text weight={checked ? 600 : 400} style={{ flexGrow: 1 }}>
            {label}
          </Text>
          {checked && <Icon icon={Check} color="link" />}
        </Pressable>
      ))}
    </View>
  );
}
