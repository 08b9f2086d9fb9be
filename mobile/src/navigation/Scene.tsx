import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUT_OF_SIGHT } from '../platform/outOfSight';

export interface SceneProps {
  routeKey: string;
  children: ReactNode;
}

/** Whether the nearest navigator shows this route. */
export const useIsShown = (routeKey: string): boolean =>
  useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);

/** A tab or screen, which costs nothing to draw while another is shown. */
export function Scene({ routeKey, children }: SceneProps): ReactElement {
  return <View style={[styles.fill, !useIsShown(routeKey) && OUT_OF_SIGHT]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
