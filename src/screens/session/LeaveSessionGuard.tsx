import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../components/controls/ConfirmDialog';
import { sessionStrings } from '../../localization/session';

/** While mounted, asks before any navigation that would close the screen. */
export function LeaveSessionGuard(): ReactElement | null {
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setAction(data.action));
  return (
    action && (
      <ConfirmDialog
        title={sessionStrings.leaveTitle}
        message={sessionStrings.leaveMessage}
        confirmLabel={sessionStrings.stop}
        onConfirm={() => {
          setAction(null);
          navigation.dispatch(action);
        }}
        onCancel={() => setAction(null)}
        testID="session-leave-dialog"
      />
    )
  );
}
