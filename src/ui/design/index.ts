export { Button, IconButton } from './button';
export { Card, ListCard } from './card';
export { ColumnHeadings } from './column-headings';
export { FocusArea } from './focus-area';
export { Chevron, type Glyph, Icon, IconTile } from './icon';
export { ListRow, SwitchRow } from './list-row';
export { itemsOf, LongList, PagedList } from './long-list';
export { Menu } from './menu';
export { announce, notify, useAnnouncement } from './notices';
export { NameText, PathText } from './path-text';
export { type Press, Pressable } from './pressable';
export { ProgressBar, Spinner } from './progress';
export { Badge, RISK_ICONS, RiskBadge } from './risk-badge';
export { Screen } from './screen';
export { Scroll } from './scroll';
export { Segmented } from './segmented';
export { Select, SelectIcon, SelectRow } from './select';
export { Sheet } from './sheet';
export { useOpenSheet } from './sheets';
export { SizeText } from './size-text';
export { Column, Directed, Divider, Pair, Row } from './stack';
export { EmptyState, ErrorState, LoadingState, Note, Pending } from './states';
export { Swatch, type Usage, UsageFill } from './swatch';
export { Cell, Line, LinkLine, SideBySide, Table } from './table';
export { TaskCard, TaskLink } from './task-card';
export { Text } from './text';
export { TextField } from './text-field';
export { useLayout, useTheme } from './theme';
export {
  Checkbox,
  type Checked,
  checkedOf,
  CheckMark,
  Radio,
  RadioMark,
  Switch,
  SwitchMark,
} from './toggles';
export { BAR_TEXT_GROWTH, FIXED_TEXT_GROWTH, LOW_WINDOW, RADIUS, SHADOW, SIZE } from './tokens';
export { useDescription } from './use-description';
