import AppWindow from 'lucide-react-native/icons/app-window';
import Archive from 'lucide-react-native/icons/archive';
import Blocks from 'lucide-react-native/icons/blocks';
import Box from 'lucide-react-native/icons/box';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Container from 'lucide-react-native/icons/container';
import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Globe from 'lucide-react-native/icons/globe';
import Hammer from 'lucide-react-native/icons/hammer';
import Images from 'lucide-react-native/icons/images';
import Package from 'lucide-react-native/icons/package';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Terminal from 'lucide-react-native/icons/terminal';
import Trash from 'lucide-react-native/icons/trash';
import type { Ecosystem } from '../../model/cleanup-profile';
import type { Glyph } from '../design';

export const ECOSYSTEM_ICONS: Record<Ecosystem, Glyph> = {
  xcode: Hammer,
  docker: Container,
  npm: Package,
  gradle: Blocks,
  cocoapods: Box,
  pip: Terminal,
  other: Ellipsis,
  browsers: Globe,
  apps: AppWindow,
  system: Cpu,
  logs: ScrollText,
  installers: Download,
  backups: Archive,
  trash: Trash,
  personal: Images,
  looks_like_cache: CircleQuestionMark,
};
