export { UiProvider } from './UiProvider';

export { Avatar } from './basics/Avatar';
export { Badge, type BadgeProps } from './basics/Badge';
export { BrandMark } from './basics/BrandMark';
export { Divider } from './basics/Divider';
export { FittedText } from './basics/FittedText';
export { Icon, type IconName } from './basics/Icon';
export { IconTile } from './basics/IconTile';
export { Text } from './basics/Text';
export { Touchable } from './basics/Touchable';
export { useAnnouncement } from './basics/useAnnouncement';

export { type Action, Button } from './buttons/Button';
export { ButtonRow } from './buttons/ButtonRow';
export { HeaderButton, IconButton } from './buttons/IconButton';

export { Card } from './cards/Card';
export { CardActions } from './cards/CardActions';
export { NextStepCard } from './cards/NextStepCard';
export { SectionHeading } from './cards/SectionHeading';
export { SummaryStrip } from './cards/SummaryStrip';
export { Tiles } from './cards/Tiles';

export { Chip, ChipRow } from './choices/Chip';
export { ChipGroup } from './choices/ChipGroup';
export { ChoiceGrid } from './choices/ChoiceGrid';
export type { Option } from './choices/option';
export { SegmentedControl } from './choices/SegmentedControl';

export { CodeBoxes } from './fields/CodeBoxes';
export { DateField } from './fields/DateField';
export { DateRangeFields } from './fields/DateRangeFields';
export { FieldError } from './fields/FieldError';
export {
  FormAmountField,
  FormPasswordField,
  FormPhoneField,
  FormTextField,
} from './fields/formFields';
export { PinPad } from './fields/PinPad';
export { SearchField } from './fields/SearchField';
export { TextField } from './fields/TextField';
export { useFieldBinding } from './fields/useFieldBinding';

export { Concealable } from './layout/Concealable';
export { FloatingTabBar } from './layout/FloatingTabBar';
export { HeaderPanel } from './layout/HeaderPanel';
export { PushedHeader } from './layout/PushedHeader';
export { Screen } from './layout/Screen';
export { ScrollScreen } from './layout/ScrollScreen';
export { SignInLayout } from './layout/SignInLayout';
export { TabHeader } from './layout/TabHeader';
export { useIsKeyboardVisible } from './layout/useIsKeyboardVisible';
export { useListContentStyle } from './layout/useListContentStyle';
export { useRefreshControl } from './layout/useRefreshControl';

export { Dialog } from './overlays/Dialog';
export { OptionSheet } from './overlays/OptionSheet';
export { Sheet } from './overlays/Sheet';
export { useToast } from './overlays/ToastProvider';
export { useAndroidBack } from './overlays/useAndroidBack';

export { DetailRow } from './rows/DetailRow';
export { GroupedRow } from './rows/GroupedRow';
export { ListHeading } from './rows/ListHeading';
export { ListRow } from './rows/ListRow';
export { rowColumnStyles } from './rows/rowColumnStyles';
export { RowGroup } from './rows/RowGroup';
export { SettingsRow } from './rows/SettingsRow';
export { SwitchRow } from './rows/SwitchRow';
export { useCopyText } from './rows/useCopyText';

export { Banner } from './states/Banner';
export { EmptyState } from './states/EmptyState';
export { ErrorState } from './states/ErrorState';
export { OfflineBanner } from './states/OfflineBanner';
export { ProgressBar } from './states/ProgressBar';
export { Skeleton } from './states/Skeleton';
export { SkeletonRows } from './states/SkeletonRows';
export { Spinner } from './states/Spinner';
