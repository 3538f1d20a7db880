import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A white surface with a hairline edge. It has no padding of its own. */
export function Card({ className = '', ...rest }: ViewProps): ReactElement {
  return (
    <View className={`rounded-xl border border-hairline bg-card web:shadow-card ${className}`} {...rest} />
  );
}
