import app from './de/app.json';
import common from './de/common.json';
import countries from './de/countries.json';
import errors from './de/errors.json';
import languages from './de/languages.json';
import linkDetail from './de/linkDetail.json';
import linkForm from './de/linkForm.json';
import links from './de/links.json';
import missingLinks from './de/missingLinks.json';
import redirectRules from './de/redirectRules.json';
import servers from './de/servers.json';
import settings from './de/settings.json';
import share from './de/share.json';
import stats from './de/stats.json';
import tags from './de/tags.json';

export const germanTranslations = {
  app,
  common,
  countries,
  errors,
  languages,
  linkDetail,
  linkForm,
  links,
  missingLinks,
  redirectRules,
  servers,
  settings,
  share,
  stats,
  tags,
};
