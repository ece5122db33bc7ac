import type { Scene } from '../support/scene';
import { linkFormScenes } from './linkForm';
import { linkScenes } from './links';
import { serverScenes } from './servers';
import { startupScenes } from './startup';
import { statsScenes } from './stats';

export const allScenes: Scene[] = [
  ...startupScenes,
  ...serverScenes,
  ...linkScenes,
  ...statsScenes,
  ...linkFormScenes,
];
