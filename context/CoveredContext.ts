import { createContext } from 'react';

/** True for screens that stay mounted, but out of sight, while Sign-in covers them. */
export const CoveredContext = createContext(false);
