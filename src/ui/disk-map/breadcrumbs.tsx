import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { Fragment, type ReactNode } from 'react';
import {
  Chevron,
  Icon,
  IconButton,
  Menu,
  NameText,
  Pressable,
  RADIUS,
  Row,
  Text,
  useLayout,
} from '../design';
import { useSizeWords } from '../items/use-size-words';
import { afterDot, dotted, filesText } from '../words/counts';
import type { Browsing, DiskMap } from './use-disk-map';
import { useTileName } from './use-tile-name';

/** About how long two names may be to fit side by side on a phone. */
const PHONE_CHARACTERS = 18;

interface BreadcrumbsProps {
  map: DiskMap;
  onOpen: Browsing['open'];
  children: ReactNode;
}

/** The way back from the folder on the map, and what that folder holds. */
export function Breadcrumbs({ map: { breadcrumbs, folder }, onOpen, children }: BreadcrumbsProps) {
  const { t } = useLingui();
  const { isWide, hasLargeText, target } = useLayout();
  const nameOf = useTileName();
  const { size, length } = useSizeWords(folder);
  const variant = isWide ? 'body' : 'caption';
  const folded = breadcrumbs
    .slice(0, -1)
    .map((crumb) => ({ label: nameOf(crumb), icon: Folder, onPress: () => onOpen(crumb.id) }));
  const isShort =
    folded.length < 2 && !hasLargeText && breadcrumbs.map(nameOf).join('').length <= PHONE_CHARACTERS;
  const shown = folded.splice(isWide ? -3 : isShort ? 0 : folded.length);

  return (
    <Row gap={isWide ? 16 : 4} style={{ minHeight: 48 }}>
      <Row
        role="navigation"
        aria-label={t`Breadcrumbs`}
        gap={isWide ? 5 : 2}
        style={{ flexShrink: 1, marginHorizontal: isWide ? 0 : 4 }}
      >
        {isWide && <Icon icon={HardDrive} />}
        {folded.length > 0 && (
          <>
            <Menu title={t`Folders above`} items={folded}>
              {(trigger) => (
                <IconButton
                  {...trigger}
                  icon={Ellipsis}
                  label={t`Folders above`}
                  style={{ marginHorizontal: isWide ? 0 : -10 }}
                />
              )}
            </Menu>
            <Chevron />
          </>
        )}
        {shown.map(({ label, onPress }, index) => (
          <Fragment key={index}>
            <Pressable
              label={label}
              onPress={onPress}
              style={{
                flexShrink: 1,
                alignItems: 'center',
                flexDirection: 'row',
                justifyContent: 'center',
                minHeight: target,
                minWidth: target,
                paddingHorizontal: 4,
                marginHorizontal: -4,
                borderRadius: RADIUS.badge,
              }}
            >
              <NameText name={label} variant={variant} color="text2" />
            </Pressable>
            <Chevron />
          </Fragment>
        ))}
        <NameText name={nameOf(folder)} aria-current="page" variant={variant} weight={600} />
      </Row>
      <Row justify={isWide ? 'flex-end' : 'flex-start'} style={{ flexGrow: 1 }}>
        <Text variant={variant} color="text3">
          <Text {...(isWide && { color: 'text', weight: 600 })}>{size}</Text>
          {isWide && folder.itemCount > 0 && ` ${afterDot(dotted(length, t(filesText(folder.itemCount))))}`}
        </Text>
      </Row>
      {children}
    </Row>
  );
}
