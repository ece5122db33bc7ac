import type { Scene } from '../support/scene';
import { startupScenes } from './startup';

export const allScenes: Scene[] = [...startupScenes];
