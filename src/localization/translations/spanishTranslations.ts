import app from './es/app.json';
import common from './es/common.json';
import countries from './es/countries.json';
import errors from './es/errors.json';
import languages from './es/languages.json';
import linkDetail from './es/linkDetail.json';
import linkForm from './es/linkForm.json';
import links from './es/links.json';
import missingLinks from './es/missingLinks.json';
import redirectRules from './es/redirectRules.json';
import servers from './es/servers.json';
import settings from './es/settings.json';
import share from './es/share.json';
import stats from './es/stats.json';
import tags from './es/tags.json';

export const spanishTranslations = {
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
