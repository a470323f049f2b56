import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes } from '@/components/routes';

/**
 * Gives each screen a place in a browser's history, so that its back button steps back in the app.
 * The address never changes: on a shared phone it must not name anyone's entry.
 */
export const browserHistory = Platform.select<LinkingOptions<StackRoutes>>({
  web: {
    prefixes: [],
    getPathFromState: () => window.location.pathname,
    getStateFromPath: () => undefined,
  },
});
