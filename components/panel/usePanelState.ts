import { useRoute } from '@react-navigation/native';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { paramsFrom, stateFrom, type PanelState, type Params } from '@/domain/panel/address';
import { afterFrame } from './afterFrame';
import { beginStep, followSteps } from './history';

/** A `passing` change, such as a keystroke, is no step in the history. */
export type ChangePanel = (change: Partial<PanelState>, pace?: 'passing') => void;

/** Keeps typing below the rate at which Safari refuses to change the address. */
const PAUSE_MS = 150;

const addressOf = (state: PanelState): string => JSON.stringify(paramsFrom(state));

/** The panel's selection, filters and sort. The screen changes at once, and the address follows. */
export function usePanelState(): [PanelState, ChangePanel] {
  const { params } = useRoute();
  const navigation = useNavigation();
  const [state, setState] = useState(() => stateFrom({ ...params }));
  const written = useRef(addressOf(state));
  const isStep = useRef(false);

  useEffect(() => {
    const given = stateFrom({ ...params });
    if (addressOf(given) === written.current) return;
    written.current = addressOf(given);
    setState(given);
  }, [params]);

  useEffect(() => {
    const write = () => {
      const step = isStep.current;
      isStep.current = false;
      if (addressOf(state) === written.current) return;
      written.current = addressOf(state);
      if (step && navigation.isFocused()) beginStep();
      navigation.setParams(paramsFrom(state) as never);
    };
    // A new address renders the whole navigation again.
    return isStep.current ? afterFrame(write) : afterFrame(write, PAUSE_MS);
  }, [state, navigation]);

  useFocusEffect(
    useCallback(
      () => followSteps((restored: Params) => navigation.setParams(paramsFrom(stateFrom(restored)) as never)),
      [navigation],
    ),
  );

  const change = useCallback<ChangePanel>((fields, pace) => {
    isStep.current ||= !pace;
    setState((current) => ({ ...current, ...fields }));
  }, []);
  return [state, change];
}
