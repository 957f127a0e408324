import Banknote from "lucide-react-native/icons/banknote";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Camera from "lucide-react-native/icons/camera";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleHelp from "lucide-react-native/icons/circle-help";
import Clock from "lucide-react-native/icons/clock";
import Coins from "lucide-react-native/icons/coins";
import CreditCard from "lucide-react-native/icons/credit-card";
import Crown from "lucide-react-native/icons/crown";
import Droplet from "lucide-react-native/icons/droplet";
import ExternalLink from "lucide-react-native/icons/external-link";
import EyeOff from "lucide-react-native/icons/eye-off";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Gift from "lucide-react-native/icons/gift";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import HardDriveUpload from "lucide-react-native/icons/hard-drive-upload";
import HistoryIcon from "lucide-react-native/icons/history";
import ImageIcon from "lucide-react-native/icons/image";
import Info from "lucide-react-native/icons/info";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import LockIcon from "lucide-react-native/icons/lock";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import Pencil from "lucide-react-native/icons/pencil";
import Percent from "lucide-react-native/icons/percent";
import Plus from "lucide-react-native/icons/plus";
import Receipt from "lucide-react-native/icons/receipt";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Scale from "lucide-react-native/icons/scale";
import ScanText from "lucide-react-native/icons/scan-text";
import Scissors from "lucide-react-native/icons/scissors";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import Ticket from "lucide-react-native/icons/ticket";
import Trash2 from "lucide-react-native/icons/trash-2";
import TrendingUp from "lucide-react-native/icons/trending-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import Wallet from "lucide-react-native/icons/wallet";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { View } from "react-native";
import useTheme from "../assets/theme/useTheme";

// Imported one by one: the package root would add every icon to the bundle.
const ICONS = {
  banknote: Banknote,
  calendar: Calendar,
  "calendar-plus": CalendarPlus,
  camera: Camera,
  "chart-column": ChartColumn,
  check: Check,
  "chevron-down": ChevronDown,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  "chevron-up": ChevronUp,
  circle: Circle,
  "circle-alert": CircleAlert,
  "circle-check": CircleCheck,
  "circle-help": CircleHelp,
  clock: Clock,
  coins: Coins,
  "credit-card": CreditCard,
  crown: Crown,
  droplet: Droplet,
  "external-link": ExternalLink,
  "eye-off": EyeOff,
  "file-pen-line": FilePenLine,
  "file-spreadsheet": FileSpreadsheet,
  "file-text": FileText,
  "folder-open": FolderOpen,
  gift: Gift,
  "hard-drive-download": HardDriveDownload,
  "hard-drive-upload": HardDriveUpload,
  history: HistoryIcon,
  image: ImageIcon,
  info: Info,
  lightbulb: Lightbulb,
  lock: LockIcon,
  "megaphone-off": MegaphoneOff,
  pencil: Pencil,
  percent: Percent,
  plus: Plus,
  receipt: Receipt,
  "rotate-cw": RotateCw,
  scale: Scale,
  "scan-text": ScanText,
  scissors: Scissors,
  settings: Settings,
  share: Share,
  "shield-check": ShieldCheck,
  "shopping-bag": ShoppingBag,
  square: Square,
  "square-check": SquareCheck,
  ticket: Ticket,
  "trash-2": Trash2,
  "trending-up": TrendingUp,
  "triangle-alert": TriangleAlert,
  "undo-2": Undo2,
  wallet: Wallet,
  x: X,
  "zoom-in": ZoomIn,
  "zoom-out": ZoomOut,
};

export default function Icon({ name, size = 20, color = "text" }) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
