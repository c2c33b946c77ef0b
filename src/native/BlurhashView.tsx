import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Blurhash } from 'react-native-blurhash';

export function BlurhashView({ blurhash }: { blurhash: string }): ReactNode {
  return (
    <Blurhash blurhash={blurhash} decodeAsync style={StyleSheet.absoluteFill} />
  );
}
