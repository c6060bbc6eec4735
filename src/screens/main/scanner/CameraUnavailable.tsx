import type {ReactElement} from 'react';
import {EmptyState, type EmptyStateProps} from '../../../components/EmptyState';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {usePlatform} from '../../../context/PlatformContext';
import type {CameraAccess} from '../../../platform/Platform';

interface Props {
  access: CameraAccess;
  onRetry(): void;
}

export function CameraUnavailable({access, onRetry}: Props): ReactElement {
  const platform = usePlatform();
  const explanations: Record<CameraAccess['status'], EmptyStateProps> = {
    askable: {
      icon: 'camera',
      title: 'Scan cards with the camera',
      text: "It only reads the code on a customer's card. No pictures are kept.",
      action: {
        title: 'Allow camera',
        icon: 'camera',
        onPress: () => access.request(),
      },
    },
    denied: {
      icon: 'camera-off',
      tone: 'warning',
      title: 'Camera access is off',
      text: "Allow the camera in the phone's settings to scan cards. Until then, enter their serials.",
      action: {
        title: 'Open settings',
        icon: 'cog',
        onPress: () => platform.openSystemSettings(),
      },
    },
    no_camera: {
      icon: 'camera-off',
      tone: 'warning',
      title: 'No camera found',
      text: 'You can still stamp a card by entering its serial.',
    },
    granted: {
      icon: 'camera-off',
      tone: 'error',
      title: 'The camera did not start',
      text: 'Another app may be using it.',
      action: {title: 'Retry', icon: 'refresh', onPress: onRetry},
    },
  };
  return (
    <ScrollScreen>
      <EmptyState {...explanations[access.status]} />
    </ScrollScreen>
  );
}
