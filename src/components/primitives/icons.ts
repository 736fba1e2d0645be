import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import Battery from 'lucide-react-native/icons/battery';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Cpu from 'lucide-react-native/icons/cpu';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Signal from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';

export const icons = {
    arrowRight: ArrowRight,
    ban: Ban,
    battery: Battery,
    batteryFull: BatteryFull,
    batteryLow: BatteryLow,
    batteryMedium: BatteryMedium,
    bluetooth: Bluetooth,
    bluetoothOff: BluetoothOff,
    bluetoothSearching: BluetoothSearching,
    calendar: Calendar,
    chartLine: ChartLine,
    check: Check,
    chevronDown: ChevronDown,
    chevronLeft: ChevronLeft,
    chevronRight: ChevronRight,
    chevronsUpDown: ChevronsUpDown,
    circleAlert: CircleAlert,
    circleCheck: CircleCheck,
    circleUserRound: CircleUserRound,
    clipboardList: ClipboardList,
    clock: Clock,
    cloudAlert: CloudAlert,
    cloudCheck: CloudCheck,
    cloudDownload: CloudDownload,
    cloudOff: CloudOff,
    copy: Copy,
    cpu: Cpu,
    crosshair: Crosshair,
    eye: Eye,
    eyeOff: EyeOff,
    flag: Flag,
    history: History,
    house: House,
    lightbulb: Lightbulb,
    lock: Lock,
    logOut: LogOut,
    mapPinOff: MapPinOff,
    minus: Minus,
    pause: Pause,
    pencil: Pencil,
    play: Play,
    plus: Plus,
    refreshCw: RefreshCw,
    repeat: Repeat,
    rotateCcw: RotateCcw,
    ruler: Ruler,
    search: Search,
    share: Share,
    signal: Signal,
    signalLow: SignalLow,
    signalMedium: SignalMedium,
    slidersHorizontal: SlidersHorizontal,
    sun: Sun,
    target: Target,
    trash: Trash2,
    trendingDown: TrendingDown,
    trendingUp: TrendingUp,
    trophy: Trophy,
    unlink: Unlink,
    userPlus: UserPlus,
    users: Users,
    volume: Volume2,
    volumeX: VolumeX,
    x: X,
};

export type IconName = keyof typeof icons;
