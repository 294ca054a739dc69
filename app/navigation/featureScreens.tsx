import { Fragment, type ReactElement } from 'react';
import type { FeatureManifest } from '@/types/features';

export function listFeatureScreens(
  features: FeatureManifest[],
  kind: 'listScreens' | 'detailScreens' | 'formScreens',
): ReactElement[] {
  return features.map((feature, index) => <Fragment key={index}>{feature[kind]}</Fragment>);
}
