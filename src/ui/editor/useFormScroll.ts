import { useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

import { spacing } from '@/ui/theme';

interface FormScroll {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  handleLayout: (event: LayoutChangeEvent) => void;
  scrollToEnd: () => void;
}

/** Keeps the focused input visible when the keyboard shrinks the scroll view. */
export function useFormScroll({ startsAtEnd }: { startsAtEnd: boolean }): FormScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const previousHeight = useRef(0);

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  function centerFocusedInput(viewportHeight: number): void {
    if (!contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const inputCenter = spacing.lg + top + height / 2;
      scrollRef.current?.scrollTo({ y: Math.max(inputCenter - viewportHeight / 2, 0) });
    });
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    if (previousHeight.current === 0 && startsAtEnd) scrollToEnd();
    if (height < previousHeight.current) centerFocusedInput(height);
    previousHeight.current = height;
  }

  return { scrollRef, contentRef, handleLayout, scrollToEnd };
}
