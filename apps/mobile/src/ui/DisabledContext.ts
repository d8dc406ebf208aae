import { createContext } from 'react';

/** While true, every Touchable and TextInput below the provider is disabled. */
export const DisabledContext = createContext(false);
