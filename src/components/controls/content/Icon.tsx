import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Cpu from 'lucide-react-native/icons/cpu';
import Crosshair from 'lucide-react-native/icons/crosshair';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import Menu from 'lucide-react-native/icons/menu';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Save from 'lucide-react-native/icons/save';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Sigma from 'lucide-react-native/icons/sigma';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode } from 'react';
import type { Ink } from '../../../types/drawing';
import { usePalette } from '../theme';

// Imported one by one, since the package's root adds megabytes.
const ICONS = {
  back: ArrowLeft,
  undo: Undo2,
  redo: Redo2,
  menu: Menu,
  close: X,
  open: ChevronDown,
  next: ChevronRight,
  fold: ChevronUp,
  new: FilePlus,
  solve: Crosshair,
  measured: Gauge,
  notRunning: Wrench,
  save: Save,
  play: Play,
  pause: Pause,
  stop: Square,
  fire: Pointer,
  speed: Timer,
  working: Sigma,
  minus: Minus,
  plus: Plus,
  warning: TriangleAlert,
  locked: Lock,
  check: Check,
  more: EllipsisVertical,
  delete: Trash,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
  reset: RotateCcw,
  waveform: Activity,
  schematic: Cpu,
  reverse: Search,
  junkbox: Archive,
  tolerance: ChartColumn,
  export: Share2,
  history: Clock,
  guide: BookOpen,
  settings: Settings,
  upgrade: Zap,
} as const;

export type IconName = keyof typeof ICONS;

interface IconProps {
  readonly name: IconName;
  readonly ink?: Ink;
  readonly size?: number;
}

export function Icon({ name, ink = 'text', size = 20 }: IconProps): ReactNode {
  const Glyph = ICONS[name];
  return <Glyph aria-hidden color={usePalette()[ink]} size={size} />;
}
