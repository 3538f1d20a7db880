import { memo, type KeyboardEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { MarkerActions } from './useMarkers';

/** Half of a marker's target, in pixels. */
export const REACH = 22;

const ARROWS: Record<string, [right: number, down: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};
const SHIFTED_STEPS = 10;

/** A marker's number in its circle, on the plan and in the list. */
export function MarkerNumber({ n, selected }: { n: number; selected: boolean }): ReactElement {
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-full border-2 border-white web:shadow-md ${selected ? 'bg-overdue-text' : 'bg-brand'}`}
    >
      <Text variant="label" allowFontScaling={false} className="text-center font-bold text-white">
        {n}
      </Text>
    </View>
  );
}

interface Props {
  index: number;
  n: number;
  x: number;
  y: number;
  selected: boolean;
  actions: MarkerActions;
}

/** A marker centred on its spot. Arrow keys move it, further with Shift, and Delete removes it. */
export const Pin = memo(function Pin({ index, n, x, y, selected, actions }: Props) {
  const { t } = useTranslation();
  const keys = {
    onKeyDown(event: KeyboardEvent) {
      const arrow = ARROWS[event.key];
      const steps = event.shiftKey ? SHIFTED_STEPS : 1;
      if (arrow) actions.nudge(index, arrow[0] * steps, arrow[1] * steps);
      else if (event.key === 'Delete' || event.key === 'Backspace') actions.remove(index);
      else return;
      event.preventDefault();
    },
  };
  return (
    <Pressable
      role="button"
      aria-label={t('plans.marker', { n })}
      onPress={() => actions.select(index)}
      onFocus={() => actions.select(index)}
      {...keys}
      className={`absolute h-11 w-11 items-center justify-center rounded-full web:cursor-grab ${selected ? 'z-10 bg-red-600/25' : ''}`}
      // An image does not mirror with the language, so neither do its markers.
      style={{
        left: `${x * 100}%`,
        top: `${y * 100}%`,
        transform: [{ translateX: -REACH }, { translateY: -REACH }],
      }}
    >
      <MarkerNumber n={n} selected={selected} />
    </Pressable>
  );
});
