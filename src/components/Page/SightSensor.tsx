import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { InSightContext } from '../../hooks/useCountdown';

/** Call `announce` whenever a list scrolls or its content moves. */
export const createMovements = () => {
  const listeners = new Set<() => void>();
  return {
    listeners,
    announce: () => listeners.forEach(listener => listener()),
  };
};

interface Props {
  movements: ReturnType<typeof createMovements>;
  children: ReactNode;
}

/** Tells the countdowns inside it whether they are scrolled into the window. */
export const SightSensor = ({ movements: { listeners }, children }: Props) => {
  const view = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const [isInSight, setIsInSight] = useState(true);

  useEffect(() => {
    const measure = () =>
      view.current?.measureInWindow((_, y, __, height) =>
        setIsInSight(y + height >= 0 && y <= windowHeight),
      );
    listeners.add(measure);
    return () => {
      listeners.delete(measure);
    };
  }, [listeners, windowHeight]);

  return (
    <View ref={view} collapsable={false}>
      <InSightContext value={isInSight}>{children}</InSightContext>
    </View>
  );
};
