import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from './ConfirmSheet';

interface LeaveGuardProps {
  /** Leaving asks first. */
  hasUnsavedInput?: boolean;
  /** Closes the screen without asking. */
  isSaved?: boolean;
  /** Replaces going back, for a screen that is past its first step. */
  onStepBack?(): void;
}

/** Handles Android's back button and the header's back arrow alike. */
export function LeaveGuard({
  hasUnsavedInput = false,
  isSaved = false,
  onStepBack,
}: LeaveGuardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(
    !isSaved && (hasUnsavedInput || Boolean(onStepBack)),
    ({data: {action}}) => {
      if (onStepBack && action.type === 'GO_BACK') {
        onStepBack();
      } else if (hasUnsavedInput) {
        setBlockedAction(action);
      } else {
        navigation.dispatch(action);
      }
    },
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmButton={{
          label: t('common.discard.confirm'),
          tone: 'error',
          onPress: () => navigation.dispatch(blockedAction),
        }}
        cancelLabel={t('common.discard.cancel')}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
