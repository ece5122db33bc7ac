import type { Scene } from '../support/scene';
import { linkFormScenes } from './linkForm';
import { startupScenes } from './startup';

export const allScenes: Scene[] = [...startupScenes, ...linkFormScenes];
