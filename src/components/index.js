import '../locales/i18n';

export { AppText } from './AppText';
export { Avatar } from './Avatar';
export { BreakdownRow } from './BreakdownRow';
export { Button, ButtonRow } from './Button';
export { Card } from './Card';
export { Divider } from './Divider';
export { FloatingButton } from './FloatingButton';
export { Icon, IconDisc, IconText } from './Icon';
export { IconButton } from './IconButton';
export { LabeledValue } from './LabeledValue';
export { ListRow } from './ListRow';
export { Metric, MetricCard } from './Metric';
export { ProgressBar } from './ProgressBar';
export { SectionHeader } from './SectionHeader';
export { StatusPill } from './StatusPill';
export { TextLink } from './TextLink';
export { SignInIllustration } from './artwork/SignInIllustration';
export { HatchPattern } from './artwork/HatchPattern';
export { DayCell } from './calendar/DayCell';
export { WEEK_ROW_HEIGHT, getDateAtPoint, WeekdayHeader, MonthGrid } from './calendar/MonthGrid';
export { MonthNavigator, YearNavigator } from './calendar/MonthNavigator';
export { BarChart } from './charts/BarChart';
export { LineChart } from './charts/LineChart';
export { RingChart } from './charts/RingChart';
export { ChoiceChips } from './chips/ChoiceChips';
export { SegmentedControl, FilterChips } from './chips/TabChips';
export { Banner } from './feedback/Banner';
export { EmptyState, ErrorState } from './feedback/EmptyState';
export { ErrorBoundary } from './feedback/ErrorBoundary';
export { Notice } from './feedback/Notice';
export { Skeleton, SkeletonBlock, SkeletonForm, SkeletonList } from './feedback/Skeleton';
export { displayToast, ToastHost } from './feedback/toast';
export { FieldFrame } from './forms/FieldFrame';
export { listRegionOptions } from './forms/PhoneField';
export { PickerField } from './forms/PickerField';
export { SearchField } from './forms/SearchField';
export { SelectField } from './forms/SelectField';
export { Stepper } from './forms/Stepper';
export { AppSwitch } from './forms/SwitchField';
export { TextField } from './forms/TextField';
export {
  FormTextField,
  FormAmountField,
  FormPhoneField,
  FormSelectField,
  FormChoiceChips,
  FormStepper,
  FormSwitchField,
} from './forms/controlledFields';
export { BandScreen } from './frames/BandScreen';
export { HeaderPill } from './frames/HeaderPill';
export {
  LIST_CONTENT_STYLE,
  LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON,
  LIST_WINDOW_SIZE,
  ScreenScrollView,
} from './frames/ScreenScrollView';
export { StackScreen, FormScreen } from './frames/StackScreen';
export { TabScreen } from './frames/TabScreen';
export { ActionMenuSheet } from './sheets/ActionMenuSheet';
export { BottomSheet } from './sheets/BottomSheet';
export { DateRangeSheet } from './sheets/DateRangeSheet';
export { DateSheet } from './sheets/DateSheet';
export { OptionSheet } from './sheets/OptionSheet';
export { SheetRow } from './sheets/SheetRow';
export { useConfirm } from './sheets/useConfirm';
