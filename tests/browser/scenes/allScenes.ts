import type { Scene } from '../support/scene';
import { linkFormScenes } from './linkForm';
import { serverScenes } from './servers';
import { startupScenes } from './startup';
import { statsScenes } from './stats';

export const allScenes: Scene[] = [...startupScenes, ...serverScenes, ...statsScenes, ...linkFormScenes];
