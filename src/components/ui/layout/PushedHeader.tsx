import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { HeaderButton } from '../buttons/IconButton';
import { StepBar, type StepBarProps } from './StepBar';
import { TabHeader, type TabHeaderProps } from './TabHeader';

interface PushedHeaderProps extends Omit<TabHeaderProps, 'leading' | 'overline'> {
  step?: StepBarProps;
}

export function PushedHeader({ step, children, ...props }: PushedHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const backButton = (
    <View style={styles.backButton}>
      <HeaderButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={() => navigation?.goBack()}
      />
    </View>
  );

  return (
    <TabHeader {...props} leading={backButton}>
      {step && <StepBar {...step} />}
      {children}
    </TabHeader>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  backButton: { marginHorizontal: (sizes.roundButton - sizes.touchTarget) / 2 },
}));
