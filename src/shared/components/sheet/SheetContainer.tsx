import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** VoiceOver skips the siblings of a modal view, which at this level are the screens. */
export default function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
