import { useMemo, useRef, useState } from 'react';

/**
 * Tracks whether the content of the scroll view that receives `overflowProps` is higher than the
 * view by more than `tolerance` points.
 */
export function useOverflow(tolerance = 1) {
  const [isOverflowing, setIsOverflowing] = useState(false);
  const heightsRef = useRef({ view: Infinity, content: 0 });

  const overflowProps = useMemo(() => {
    function updateHeights(changes) {
      const { view, content } = Object.assign(heightsRef.current, changes);
      setIsOverflowing(content - view > tolerance);
    }
    return {
      onLayout: (event) => updateHeights({ view: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, height) => updateHeights({ content: height }),
    };
  }, [tolerance]);

  return { isOverflowing, overflowProps };
}
