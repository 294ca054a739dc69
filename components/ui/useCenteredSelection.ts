import { type RefObject, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions } from 'react-native';

interface CenteredSelection {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Call from each option's onLayout. */
  storeLayout(value: string, event: LayoutChangeEvent): void;
}

/** Keeps the option `selectedValue` of a full-width horizontal ScrollView centered. */
export function useCenteredSelection(selectedValue: string): CenteredSelection {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const selectedCenter = centersByValue[selectedValue];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  function storeLayout(value: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCentersByValue((centers) => ({ ...centers, [value]: layout.x + layout.width / 2 }));
  }

  return { scrollViewRef, storeLayout };
}
