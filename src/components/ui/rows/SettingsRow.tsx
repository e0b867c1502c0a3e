import type { Tone } from '@/theme/colors';
import type { IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { ListRow, type ListRowProps } from './ListRow';

interface SettingsRowProps extends Pick<ListRowProps, 'badge' | 'trailing' | 'onPress'> {
  icon: IconName;
  /** Red marks a destructive row and also colours its label. */
  tone?: Tone;
  label: string;
  detail?: string;
}

export function SettingsRow({ icon, tone, label, detail, ...props }: SettingsRowProps) {
  return (
    <ListRow
      {...props}
      leading={<IconTile icon={icon} tone={tone} />}
      title={label}
      titleColor={tone === 'red' ? 'red' : 'text'}
      subtitle={detail}
      hasChevron={props.onPress !== undefined}
    />
  );
}
