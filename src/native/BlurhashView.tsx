import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Blurhash } from 'react-native-blurhash';

/** With `decodeAsync`, iOS would emit the load events off the main thread, which can crash. */
export function BlurhashView({ blurhash }: { blurhash: string }): ReactNode {
  return <Blurhash blurhash={blurhash} style={StyleSheet.absoluteFill} />;
}
