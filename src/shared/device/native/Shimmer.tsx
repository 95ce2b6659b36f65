import type {ReactNode} from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

import type {ShimmerProps} from '@/shared/device/DeviceServices';

const CYCLE_DURATION_MS = 1200;

export function Shimmer(props: ShimmerProps): ReactNode {
  return <SkeletonPlaceholder {...props} speed={CYCLE_DURATION_MS} />;
}
