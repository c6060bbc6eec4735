import type {Platform} from '../platform/Platform';
import {requiredContext} from './requiredContext';

export const [PlatformProvider, usePlatform] =
  requiredContext<Platform>('platform');
