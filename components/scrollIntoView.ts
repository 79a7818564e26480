import { createContext } from 'react';
import type { HostInstance } from 'react-native';

import { spacing } from '@/config/theme';

/** Leaves room for a field's floating label, and for a message that is shared by a row of fields. */
const MARGIN = 2 * spacing.large;

interface VerticalRange {
  top: number;
  height: number;
}

interface ScrollViewport {
  height: number;
  scrollIntoView: (element: HostInstance | null) => void;
}

export const ScrollViewportContext = createContext<ScrollViewport | null>(null);

/** Returns the offset nearest to viewport.top that shows all of element, or that element fills. */
export function calculateScrollOffset(element: VerticalRange, viewport: VerticalRange): number {
  const topAlignedOffset = element.top - MARGIN;
  const bottomAlignedOffset = element.top + element.height + MARGIN - viewport.height;
  const minOffset = Math.min(topAlignedOffset, bottomAlignedOffset);
  const maxOffset = Math.max(topAlignedOffset, bottomAlignedOffset, 0);
  return Math.min(Math.max(viewport.top, minOffset), maxOffset);
}
