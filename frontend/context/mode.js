import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { deviceStore } from '../services/storage/deviceStore';
import { modesOf, tabsOf } from '../utils/modes';
import { useUser } from './session';

const ModeContext = createContext(null);

export function ModeProvider({ children }) {
  const user = useUser();
  const [chosen, setChosen] = useState();

  useEffect(() => {
    deviceStore.read('mode').then(setChosen);
  }, []);

  const value = useMemo(() => {
    const modes = modesOf(user);
    const mode = modes.includes(chosen) ? chosen : modes[0];
    const setMode = (next) => {
      setChosen(next);
      deviceStore.write('mode', next);
    };
    return { mode, modes, tabs: tabsOf(mode, user), setMode };
  }, [user, chosen]);

  return chosen === undefined ? null : <ModeContext value={value}>{children}</ModeContext>;
}

export const useMode = () => useContext(ModeContext);
