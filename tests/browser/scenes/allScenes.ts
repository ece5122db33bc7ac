import type { Scene } from '../support/scene';
import { linkDetailScenes } from './linkDetail';
import { linkFormScenes } from './linkForm';
import { linkScenes } from './links';
import { missingLinkScenes } from './missingLinks';
import { redirectRuleScenes } from './redirectRules';
import { serverScenes } from './servers';
import { shareScenes } from './share';
import { startupScenes } from './startup';
import { statsScenes } from './stats';
import { tagScenes } from './tags';

export const allScenes: Scene[] = [
  ...startupScenes,
  ...serverScenes,
  ...linkScenes,
  ...statsScenes,
  ...missingLinkScenes,
  ...tagScenes,
  ...linkFormScenes,
  ...linkDetailScenes,
  ...redirectRuleScenes,
  ...shareScenes,
];
