import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';

const config: ExpoConfig = {
  name: 'Gaugebook',
  slug: 'gaugebook',
  scheme: 'gaugebook',
  description,
  version,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
