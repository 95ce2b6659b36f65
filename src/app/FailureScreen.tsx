import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {Button, type ButtonProps} from '@/shared/ui/Button';
import {ParcelIllustration} from '@/shared/ui/ParcelIllustration';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {StateMessage} from '@/shared/ui/StateMessage';

interface FailureScreenProps {
  title: string;
  message: string;
  action: ButtonProps;
}

/** Shown in place of the navigator. */
export function FailureScreen({
  title,
  message,
  action,
}: FailureScreenProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <ScreenContainer
      header={
        <View style={{height: insets.top, backgroundColor: colors.header}} />
      }
      footer={<Button {...action} />}>
      <StateMessage
        illustration={<ParcelIllustration tone="warning" icon="refresh" />}
        title={title}
        message={message}
      />
    </ScreenContainer>
  );
}
